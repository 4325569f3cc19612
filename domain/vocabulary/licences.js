import { valuesFor } from './roles.js';

// Each ladder is lowest first: a licence stands for those below it.
const COACHING_LADDERS = [
  ['uefa_c', 'uefa_b', 'uefa_a', 'uefa_pro'],
  ['conmebol_c', 'conmebol_b', 'conmebol_a', 'conmebol_pro'],
  ['concacaf_c', 'concacaf_b', 'concacaf_a', 'concacaf_pro'],
  ['caf_c', 'caf_b', 'caf_a', 'caf_pro'],
  ['afc_c', 'afc_b', 'afc_a', 'afc_pro'],
  ['ofc_c', 'ofc_b', 'ofc_a'],
];
const GOALKEEPING = ['goalkeeping_b', 'goalkeeping_a'];
const YOUTH = ['youth_b', 'elite_youth_a'];
const TALENT_ID = ['talent_id_1', 'talent_id_2', 'talent_id_3'];
const TRAUMA_CARE = ['first_aid', 'trauma_care_intermediate', 'trauma_care_advanced'];
const LADDERS = [...COACHING_LADDERS, GOALKEEPING, YOUTH, TALENT_ID, TRAUMA_CARE];

const COACHING = COACHING_LADDERS.flat();

export const LICENCES_BY_CATEGORY = {
  player: [],
  coaching: [...COACHING, ...GOALKEEPING, ...YOUTH, 'first_aid', 'safeguarding'],
  analyst_scout: [...TALENT_ID, 'performance_analysis', ...COACHING, 'safeguarding'],
  medical_performance: [
    'physiotherapy_registration',
    'medical_registration',
    'nutrition_registration',
    'psychology_registration',
    ...TRAUMA_CARE,
    'cscs',
    'uksca',
    'safeguarding',
  ],
  academy_youth: [
    'safeguarding',
    ...YOUTH,
    'teaching',
    ...TALENT_ID,
    'first_aid',
    ...COACHING,
    ...GOALKEEPING,
  ],
  media_commercial: ['press_card', 'drone_pilot', 'spectator_safety', 'safeguarding'],
};

export const LICENCES = valuesFor(LICENCES_BY_CATEGORY);

/** Every licence that the holder of `licences` can answer for: UEFA A also meets UEFA B. */
export function licencesMet(licences) {
  const met = licences.flatMap((licence) => {
    const ladder = LADDERS.find((rungs) => rungs.includes(licence)) ?? [licence];
    return ladder.slice(0, ladder.indexOf(licence) + 1);
  });
  return [...new Set(met)];
}
