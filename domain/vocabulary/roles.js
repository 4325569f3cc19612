/** Every category ends in `other`, so that no real job is turned away. */
export const ROLES_BY_CATEGORY = {
  player: ['player', 'futsal_player', 'other'],
  coaching: [
    'head_coach',
    'assistant_coach',
    'goalkeeper_coach',
    'set_piece_coach',
    'individual_development_coach',
    'community_coach',
    'other',
  ],
  analyst_scout: [
    'performance_analyst',
    'data_analyst',
    'recruitment_analyst',
    'opposition_analyst',
    'scout',
    'chief_scout',
    'sporting_director',
    'other',
  ],
  medical_performance: [
    'head_of_performance',
    'head_of_medical',
    'physiotherapist',
    'sports_therapist',
    'doctor',
    'sport_scientist',
    'strength_and_conditioning_coach',
    'nutritionist',
    'psychologist',
    'other',
  ],
  academy_youth: [
    'academy_manager',
    'academy_coach',
    'academy_scout',
    'academy_operations',
    'education_officer',
    'player_care_officer',
    'safeguarding_officer',
    'other',
  ],
  media_commercial: [
    'press_officer',
    'social_media',
    'content_and_design',
    'videographer',
    'photographer',
    'marketing',
    'partnerships',
    'sales',
    'ticketing',
    'fan_services',
    'club_operations',
    'other',
  ],
};

export const CATEGORIES = Object.keys(ROLES_BY_CATEGORY);

/** The values that a table by category holds for any of `categories`, each once. */
export const valuesFor = (byCategory, categories = CATEGORIES) => [
  ...new Set(categories.flatMap((category) => byCategory[category])),
];

export const ROLES = valuesFor(ROLES_BY_CATEGORY);
