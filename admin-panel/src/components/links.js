import { html, tokenize } from '../libraries.js';
import { formatUrl, isWebUrl } from '../urls.js';

/** `dir` isolates the link from a direction override in the text around it. */
export const renderExternalLink = (href) =>
  html`<a href=${href} dir="ltr" target="_blank" rel="noreferrer">${formatUrl(href)}</a>`;

function renderToken(token) {
  const href = token.toHref('https');
  return token.isLink && isWebUrl(href) ? renderExternalLink(href) : token.toString();
}

/** Splits `text` into plain strings and links. */
export const linkifyText = (text) => tokenize(text).map(renderToken);
