import { parseEmbed } from '@levelpitch/domain/embeds.js';
import { find as findLinks } from 'linkifyjs';

const EXPLICIT_LINK = /^(https?:\/\/|www\.)/i;
const WEB_LINK = /^https?:\/\//i;

// A missing space, as in "won.it", also looks like a domain name.
const isIntendedLink = ({ value, href }) =>
  WEB_LINK.test(href) && (EXPLICIT_LINK.test(value) || parseEmbed(href));

/** The link that a post previews: its `linkUrl`, or else the first one pasted into its text. */
export const getPostLink = ({ linkUrl, text }) =>
  linkUrl ?? findLinks(text, 'url', { defaultProtocol: 'https' }).find(isIntendedLink)?.href;
