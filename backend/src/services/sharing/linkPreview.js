import { isVerifiedClub } from '@levelpitch/domain/pages.js';
import { parseParagraphs } from '@levelpitch/domain/paragraphs.js';
import escapeHtml from 'escape-html';
import { buildJobPosting } from './jobPosting.js';
import { getPublicClub, getPublicOpening } from './reading.js';

const SITE_NAME = 'Levelpitch';
const MAX_SUMMARY_LENGTH = 200;

function summarizeText(text) {
  const lines = parseParagraphs(text).flat();
  const characters = [...lines.map((line) => line.text.trim()).join(' ')];
  const ellipsis = characters.length > MAX_SUMMARY_LENGTH ? '…' : '';
  return characters.slice(0, MAX_SUMMARY_LENGTH).join('') + ellipsis;
}

/** Crawlers keep an image URL for longer than a signed one lasts, so this one redirects. */
const getLogoUrl = ({ config }, page) =>
  isVerifiedClub(page) && page.photoUrl ? `${config.publicUrl}/pages/${page.id}/logo` : undefined;

function renderHeadTags({ title, description, url, imageUrl }) {
  const openGraph = {
    site_name: SITE_NAME,
    type: 'website',
    title,
    description,
    url,
    image: imageUrl,
  };
  return [
    `<title>${escapeHtml(title)}</title>`,
    `<link rel="canonical" href="${escapeHtml(url)}">`,
    `<meta name="description" content="${escapeHtml(description)}">`,
    '<meta name="twitter:card" content="summary">',
    ...Object.entries(openGraph)
      .filter(([, content]) => content)
      .map(([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}">`),
  ].join('');
}

/** HTML entities are not decoded inside a script element, so `<` is escaped as JSON. */
const renderJsonLd = (data) =>
  `<script type="application/ld+json">${JSON.stringify(data).replaceAll('<', '\\u003c')}</script>`;

export async function renderOpeningHead(ctx, id) {
  const opening = await getPublicOpening(ctx, id);
  const urls = { url: opening.shareUrl, imageUrl: getLogoUrl(ctx, opening.page) };
  const title = `${opening.title} · ${opening.page.name}`;
  return (
    renderHeadTags({ title, description: summarizeText(opening.description), ...urls }) +
    renderJsonLd(buildJobPosting(opening, urls))
  );
}

export async function renderClubHead(ctx, id) {
  const club = await getPublicClub(ctx, id);
  return renderHeadTags({
    title: `${club.name} · ${SITE_NAME}`,
    description: summarizeText(club.about ?? ''),
    url: club.shareUrl,
    imageUrl: getLogoUrl(ctx, club),
  });
}
