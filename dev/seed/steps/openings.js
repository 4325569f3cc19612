import { createOpening, updateOpening } from '@levelpitch/backend/src/services/openings/editing.js';
import { inventOpening } from '../invent/opening.js';
import { inLanes } from '../stage.js';

const DRAWN = 278;

const monthly = (currency, min, max) => ({ currency, min, max, period: 'month' });
const player = (position) => ({ role: 'player', position, game: 'men' });
const PHYSIO = { role: 'physiotherapist', game: 'both' };

/** The test logins' own openings, and enough that suit them whatever chance brings. */
const featured = ({ logins: { club, agency }, pageNamed, dateAt }) => [
  {
    page: club,
    age: 2,
    ...player('LB'),
    title: 'First-team left-back',
    contractType: 'full_time',
    pay: monthly('EUR', 1400, 1800),
    closesOn: dateAt(-24),
  },
  { page: club, age: 9, ...PHYSIO },
  { page: club, age: 16, role: 'goalkeeper_coach' },
  { page: club, age: 21, role: 'social_media' },
  { page: club, age: 26, role: 'academy_coach' },
  { page: club, age: 1, role: 'performance_analyst', status: 'draft' },
  { page: club, age: 48, ...player('ST'), status: 'closed' },
  { page: agency, age: 6, ...player('CB'), level: 'semi_pro' },
  { page: agency, age: 13, role: 'scout', level: 'semi_pro' },
  {
    page: pageNamed('Nordhavn BK'),
    age: 5,
    ...player('LWB'),
    title: 'Wing-back for the spring season',
    contractType: 'loan',
    pay: monthly('DKK', 24_000),
  },
  { page: pageNamed('CF Vallserena'), age: 4, ...player('LWB') },
  { page: pageNamed('Vale Douro SC'), age: 12, ...player('LB'), pay: monthly('EUR', 2600, 3200) },
  { page: pageNamed('SD Torrebruma'), age: 15, ...player('LB') },
  { page: pageNamed('União de Marvela'), age: 19, ...player('LB') },
  { page: pageNamed('Sporting Riberaluna'), age: 23, ...player('LB') },
  { page: pageNamed('Unión Peñaclara'), age: 27, ...player('LB') },
  { page: pageNamed('Deportivo Cabo Sereno'), age: 33, ...player('LB') },
  { page: pageNamed('Marlhaven City'), age: 3, ...PHYSIO, pay: monthly('GBP', 3300, 3900) },
  { page: pageNamed('Nordhavn BK'), age: 14, ...PHYSIO },
  { page: pageNamed('Aldersea United'), age: 22, ...PHYSIO },
  { page: pageNamed('Vale Douro SC'), age: 25, ...PHYSIO },
];

function drawn({ chance, pages, logins, scaled }) {
  const hiring = pages
    .filter((page) => !Object.values(logins).includes(page))
    .map((page) => ({ page, weight: page.type === 'club' ? 5 : 1 }));
  return Array.from({ length: scaled(DRAWN) }, () => {
    const status = chance.key({ open: 88, closed: 8, draft: 4 });
    const age = status === 'closed' ? chance.between(30, 90) : chance.between(0.1, 40);
    return { page: chance.weighted(hiring).page, age, status };
  });
}

/** Those that end up closed are published here and marked `toClose`, so that people can apply. */
export async function seedOpenings(world) {
  const plans = [...featured(world), ...drawn(world)].map(({ status, ...wanted }) => ({
    ...wanted,
    toClose: status === 'closed',
    input: inventOpening(world, { ...wanted, status: status === 'draft' ? 'draft' : 'open' }),
  }));

  const made = await inLanes(plans, async ({ page, age, toClose, input }) => ({
    ...(await createOpening(world.at(age), page.viewer, page.id, input)),
    page,
    age,
    toClose,
  }));
  return { openings: made.filter(({ status }) => status === 'open') };
}

export async function closeFilledOpenings({ at, openings }) {
  await inLanes(
    openings.filter(({ toClose }) => toClose),
    ({ id, page, age }) => updateOpening(at(age * 0.1), page.viewer, id, { status: 'closed' }),
  );
}
