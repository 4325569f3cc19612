import { LEVELS, levelsAbove } from '@levelpitch/domain/vocabulary/levels.js';
import { NEIGHBOURING_POSITIONS } from '@levelpitch/domain/vocabulary/positions.js';
import { contractsFor, drawJob, licencesFor } from './jobs.js';
import { COUNTRIES, countryOf, monthlyPay } from './places.js';

const PYRAMID = { amateur: 46, semi_pro: 34, pro: 16, elite: 4 };
const READINESS = { open: 55, available_soon: 27, not_looking: 18 };
const SEASON_DAYS = 365;

const ALIAS_ENDINGS = {
  en: 'North South East West Coast Valley Harbour Hill River Moor Park Bay'.split(' '),
  es: 'Norte Sur Este Oeste Costa Sierra Ría Meseta Levante Poniente Ribera Isla'.split(' '),
};

const AMBITIONS = [
  'Ready to move for the right project.',
  'Looking for a club within an hour of home.',
  'I would love a first season abroad.',
  'References on request.',
  'I want a club with a plan that lasts longer than a season.',
];

const PRIVACY_HABITS = [
  { weight: 66, fields: {} },
  { weight: 12, fields: { salary: 'public' } },
  { weight: 8, fields: { salary: 'hidden', age: 'unlocked' } },
  { weight: 7, fields: { experience: 'unlocked', highlights: 'unlocked' } },
  { weight: 4, fields: { realName: 'hidden', photo: 'hidden' } },
  { weight: 3, fields: { country: 'unlocked', expectations: 'unlocked' } },
];

function aliasFor(chance, job, country) {
  const language = country.names === 'es' && chance.odds(0.8) ? 'es' : 'en';
  const number = job.shirts ? chance.one(job.shirts) : chance.whole(2, 99);
  const place = chance.one(ALIAS_ENDINGS[language]);
  const ending = chance.one([number, place, `${place} ${number}`]);
  return `${chance.one(job.aliases[language])} ${ending}`;
}

function playerDetails({ chance, year }, { position }) {
  const leftSided = position.startsWith('L');
  return {
    positions: [position, ...chance.some(NEIGHBOURING_POSITIONS[position], 0, 2)],
    game: chance.key({ men: 76, women: 24 }),
    foot: chance.key({ left: leftSided ? 85 : 12, right: leftSided ? 8 : 80, both: 7 }),
    birthYear: year - chance.whole(19, 27) - chance.whole(0, 8),
  };
}

const staffDetails = ({ chance }, { specialisms: [main, ...others] }) => ({
  positions: [main, ...chance.some(others, 0, 2)],
  game: chance.key({ both: 55, men: 33, women: 12 }),
});

/** Latest first: a spell at a club that has a page, if one suits, then one a level lower. */
function careerOf({ chance, dateAt, pages }, { title }, level, country) {
  const clubs = pages.filter(
    (page) =>
      page.level &&
      page.country === country.code &&
      [0, 1].includes(levelsAbove(page.level, level)),
  );
  const [first, second] = chance.some(country.clubsWithoutPage, 2);
  const moved = chance.between(1, 4) * SEASON_DAYS;
  const latest = {
    title,
    organization: clubs.length > 0 ? chance.one(clubs).name : second,
    level,
    fromDate: dateAt(moved),
    toDate: chance.odds(0.3) ? dateAt(chance.whole(190, 300)) : null,
  };
  const earlier = {
    title,
    organization: first,
    level: LEVELS[LEVELS.indexOf(level) - 1] ?? level,
    fromDate: dateAt(moved + chance.between(1, 2) * SEASON_DAYS),
    toDate: dateAt(moved + 30),
  };
  return [latest, earlier].slice(0, chance.one([0, 1, 1, 1, 2]));
}

/** Someone whose details belong together. `wanted` may fix a country, role, position or level. */
export function inventPerson(world, wanted) {
  const { chance } = world;
  const country = countryOf(wanted.country) ?? chance.weighted(COUNTRIES);
  const level = wanted.level ?? chance.key(PYRAMID);
  const job = drawJob(chance, wanted);
  const details = (job.position ? playerDetails : staffDetails)(world, job);
  const realName = chance.name(country, { men: 'male', women: 'female' }[details.game]);
  const readiness = chance.key(READINESS);
  const opener = job.trait ? `${job.title} who ${job.trait}.` : `${job.title}.`;
  const abroad = [country.confederation, chance.weighted(COUNTRIES).code];

  return {
    // Anyone open for longer would soon be mailed to ask whether they still are.
    age: chance.between(1, readiness === 'open' ? 45 : 180),
    checked: chance.odds(0.45 + LEVELS.indexOf(level) * 0.15),
    career: careerOf(world, job, level, country),
    profile: {
      category: job.category,
      role: job.role,
      alias: aliasFor(chance, job, country),
      realName,
      country: country.code,
      area: chance.one(country.areas),
      level,
      ...details,
      readiness,
      bio: [opener, ...chance.some(job.bios, 1, 2), chance.one(AMBITIONS)].join(' '),
      licences: licencesFor(job, level, country),
      highlights: chance.some(job.highlights, 0, 2).map((title) => ({
        title,
        url: `https://video.example.com/watch/${chance.whole(100_000, 999_999)}`,
      })),
      expectations: {
        regions: [country.code, ...chance.some(abroad, 0, 2)],
        contractTypes: chance.some(contractsFor(job, level), 1, 3),
        ...(level !== 'amateur' && {
          salaryMin: monthlyPay(chance, country, level),
          currency: country.currency,
        }),
      },
      searchable: chance.odds(0.97),
      anonymous: chance.odds(0.62),
      fieldVisibility: chance.weighted(PRIVACY_HABITS).fields,
    },
  };
}
