import labels from '@levelpitch/domain/locales/en/vocabulary.json' with { type: 'json' };
import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { CATEGORIES, ROLES_BY_CATEGORY } from '@levelpitch/domain/vocabulary/roles.js';
import categories from '../words/categories.json' with { type: 'json' };
import positions from '../words/positions.json' with { type: 'json' };
import roles from '../words/roles.json' with { type: 'json' };

const ROLES = Object.entries(roles).map(([role, words]) => {
  const category = CATEGORIES.find((key) => ROLES_BY_CATEGORY[key].includes(role));
  return { role, category, title: labels.role[role], ...categories[category], ...words };
});

const POSITIONS = Object.entries(positions).map(([position, words]) => ({
  position,
  title: labels.position[position],
  ...words,
}));

const CONTRACTS = {
  player: {
    amateur: ['non_contract', 'part_time', 'trial'],
    semi_pro: ['part_time', 'full_time', 'fixed_term', 'trial', 'loan'],
    pro: ['full_time', 'fixed_term', 'loan'],
    elite: ['full_time', 'loan'],
  },
  staff: {
    amateur: ['volunteer', 'casual', 'part_time'],
    semi_pro: ['part_time', 'full_time', 'freelance', 'fixed_term'],
    pro: ['full_time', 'fixed_term', 'freelance'],
    elite: ['full_time', 'fixed_term'],
  },
};

/** The usual licence at each level, lowest first. */
const laddersIn = ({ confederation }) => ({
  coaching: ['c', 'b', 'a', 'pro'].map((rung) => `${confederation.toLowerCase()}_${rung}`),
  goalkeeping: ['goalkeeping_b', 'goalkeeping_b', 'goalkeeping_a', 'goalkeeping_a'],
  talent: ['talent_id_1', 'talent_id_2', 'talent_id_2', 'talent_id_3'],
  trauma: ['first_aid', 'trauma_care_intermediate', 'trauma_care_advanced', 'trauma_care_advanced'],
});

/** A role, and for a player a position, with all the words that go with them. */
export function drawJob(chance, { role, position }) {
  const job = ROLES.find((known) => known.role === role) ?? chance.weighted(ROLES);
  if (job.category !== 'player') return job;
  const place = POSITIONS.find((known) => known.position === position);
  return { ...job, ...(place ?? chance.weighted(POSITIONS)) };
}

export const licencesFor = (job, level, country) =>
  job.licences.map((name) => laddersIn(country)[name]?.[LEVELS.indexOf(level)] ?? name);

export const contractsFor = ({ category }, level) =>
  (CONTRACTS[category] ?? CONTRACTS.staff)[level];
