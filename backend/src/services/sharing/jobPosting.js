import { parseParagraphs } from '@levelpitch/domain/paragraphs.js';
import escapeHtml from 'escape-html';

const EMPLOYMENT_TYPES = {
  full_time: 'FULL_TIME',
  part_time: 'PART_TIME',
  fixed_term: 'TEMPORARY',
  casual: 'PER_DIEM',
  freelance: 'CONTRACTOR',
  internship: 'INTERN',
  volunteer: 'VOLUNTEER',
  trial: 'TEMPORARY',
  loan: 'TEMPORARY',
  non_contract: 'OTHER',
};

// schema.org has no unit for pay per match.
const PAY_UNITS = { hour: 'HOUR', day: 'DAY', week: 'WEEK', month: 'MONTH', year: 'YEAR' };

// An opening closes when its closing date has ended in the last time zone.
const END_OF_DAY = 'T23:59:59-12:00';

function renderLine({ text, isBullet }, index, lines) {
  if (!isBullet) return `<p>${escapeHtml(text)}</p>`;
  const listStart = lines[index - 1]?.isBullet ? '' : '<ul>';
  const listEnd = lines[index + 1]?.isBullet ? '' : '</ul>';
  return `${listStart}<li>${escapeHtml(text)}</li>${listEnd}`;
}

const renderDescription = (text) =>
  parseParagraphs(text)
    .flatMap((lines) => lines.map(renderLine))
    .join('');

function buildSalary(pay) {
  const unitText = PAY_UNITS[pay?.period];
  if (!unitText) return undefined;
  const amount = pay.max ? { minValue: pay.min, maxValue: pay.max } : { value: pay.min };
  return {
    '@type': 'MonetaryAmount',
    currency: pay.currency,
    value: { '@type': 'QuantitativeValue', ...amount, unitText },
  };
}

/** Builds https://schema.org/JobPosting data. Undefined properties are dropped by JSON. */
export function buildJobPosting(opening, { url, imageUrl }) {
  // Football's `GB-ENG` is ISO 3166-1's `GB`.
  const [addressCountry] = opening.country.split('-');
  return {
    '@context': 'https://schema.org',
    '@type': 'JobPosting',
    url,
    title: opening.title,
    description: renderDescription(opening.description),
    datePosted: opening.publishedAt,
    validThrough: opening.closesOn ? opening.closesOn + END_OF_DAY : undefined,
    employmentType: EMPLOYMENT_TYPES[opening.contractType],
    hiringOrganization: { '@type': 'Organization', name: opening.page.name, logo: imageUrl },
    jobLocation: {
      '@type': 'Place',
      address: {
        '@type': 'PostalAddress',
        addressLocality: opening.city ?? undefined,
        addressCountry,
      },
    },
    baseSalary: buildSalary(opening.pay),
  };
}
