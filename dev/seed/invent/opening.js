import { contractsFor, drawJob, licencesFor } from './jobs.js';
import { countryOf, monthlyPay, roundPay } from './places.js';

// Clubs advertise for staff far more often than their share of the people would suggest.
const PLAYER_REDRAWS = 0.6;

const OFFERS = {
  amateur: [
    'Travel expenses and club kit',
    'A meal with the team after home matches',
    'Hours that fit around a job or studies',
    'Help with the cost of your next course',
  ],
  semi_pro: [
    'Help finding housing nearby',
    'Every match filmed, with the footage yours to keep',
    'Gym membership and physiotherapy',
    'A club that will not stand in the way of a move up',
  ],
  pro: [
    'Relocation support and a first month’s housing',
    'Breakfast and lunch at the training ground',
    'Private health insurance',
    'A yearly budget for your own development',
  ],
  elite: [
    'Relocation for you and your family',
    'Bonuses for league and continental results',
    'Private health insurance and a pension',
    'Language lessons',
  ],
};

const NEXT_STEPS = [
  'Apply here with a few lines on why this suits you. We read every application and answer within a week.',
  'We talk to people as they apply and may close early. A short call comes first, then a day with us.',
  'Applications are confidential: we contact nobody at your club without asking you first.',
];

const WELCOME =
  'We want the club to look like the place that it represents, and welcome applicants of every background. Tell us if you need any adjustment.';

const bullets = (heading, lines) => [heading, ...lines.map((line) => `• ${line}`)].join('\n');
const withArticle = (noun) => `${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}`;

function titleFor(chance, { title, role, category }, game) {
  const lower = title.toLowerCase();
  if (role === 'futsal_player') return 'Futsal player';
  if (game === 'women')
    return `${title}, women’s ${category === 'academy_youth' ? 'pathway' : 'team'}`;
  if (category === 'player') {
    return chance.one([
      `First-team ${lower}`,
      `${title} for the rest of the season`,
      `Experienced ${lower}`,
      `${title}, immediate start`,
      `${title} for a promotion push`,
    ]);
  }
  const withTheTeam = /analyst|therapist|scientist|(assistant|goalkeeper|piece)_coach/.test(role);
  return withTheTeam ? chance.one([title, `First-team ${lower}`]) : title;
}

function advertFor(chance, job, page, level) {
  const wanted = withArticle(job.title.toLowerCase()) + (job.trait ? ` who ${job.trait}` : '');
  const employer = page.type === 'club' ? page.name : 'A club that we work with';
  return [
    `${employer} is looking for ${wanted}. ${chance.one(job.reasons)}`,
    bullets('What you will do', job.duties),
    bullets('What we ask for', chance.some(job.asks, 3, 5)),
    bullets('What we offer', chance.some(OFFERS[level], 2, 4)),
    `About us\n${page.about}`,
    chance.one(NEXT_STEPS),
    ...chance.some([WELCOME], 0, 1),
  ].join('\n\n');
}

function payFor(chance, country, level, contractType) {
  if (contractType === 'volunteer') return { unpaid: true };
  if (!chance.odds(0.3)) return null;

  const byTheMatch = ['casual', 'non_contract'].includes(contractType);
  const byTheYear = contractType === 'full_time' && ['GBP', 'USD'].includes(country.currency);
  const period = (byTheMatch && 'match') || (byTheYear && 'year') || 'month';
  const months = { match: 0.2, month: 1, year: 12 }[period];
  const min = roundPay(monthlyPay(chance, country, level) * months);
  const max = chance.odds(0.65) ? roundPay(min * 1.3) : null;
  return { min, max, currency: country.currency, period };
}

/** An opening of `page`, `age` days old. Whatever else `wanted` holds is kept as it is. */
export function inventOpening({ chance, dateAt }, { page, age, ...wanted }) {
  const drawn = drawJob(chance, wanted);
  const job = drawn.position && chance.odds(PLAYER_REDRAWS) ? drawJob(chance, wanted) : drawn;
  const country = countryOf(page.country);
  const level = wanted.level ?? page.level ?? chance.one(['semi_pro', 'pro']);
  const game = wanted.game ?? chance.key({ men: 6, women: 2, ...(!job.position && { both: 5 }) });
  const contractType = chance.one(contractsFor(job, level));

  return {
    title: titleFor(chance, job, game),
    category: job.category,
    role: job.role,
    position: job.position ?? chance.one([job.specialisms[0], null]),
    level,
    game,
    licence: licencesFor(job, level, country)[0],
    country: page.country,
    city: page.city,
    contractType,
    pay: payFor(chance, country, level, contractType),
    closesOn: chance.odds(0.5) ? dateAt(Math.min(age - 30, -chance.whole(3, 40))) : null,
    description: advertFor(chance, job, page, level),
    ...wanted,
  };
}
