import { valuesFor } from './roles.js';

/** Each position on the pitch, with those that its players commonly cover. Symmetric. */
export const NEIGHBOURING_POSITIONS = {
  GK: [],
  LB: ['LWB', 'CB'],
  LWB: ['LB', 'LM'],
  CB: ['LB', 'RB', 'DM'],
  RB: ['RWB', 'CB'],
  RWB: ['RB', 'RM'],
  DM: ['CM', 'CB'],
  CM: ['DM', 'AM'],
  AM: ['CM', 'LW', 'RW', 'ST'],
  LM: ['LW', 'LWB'],
  RM: ['RW', 'RWB'],
  LW: ['LM', 'RW', 'AM', 'ST'],
  RW: ['RM', 'LW', 'AM', 'ST'],
  ST: ['AM', 'LW', 'RW'],
};

export const PITCH_POSITIONS = Object.keys(NEIGHBOURING_POSITIONS);

// An academy physio is filed by profession, so every staff category has the age phases.
const AGE_PHASES = ['foundation', 'youth_development', 'professional_development'];

/** What `positions` holds: places on the pitch for players, specialisms for staff. */
export const POSITIONS_BY_CATEGORY = {
  player: PITCH_POSITIONS,
  coaching: [
    'attacking',
    'defending',
    'set_pieces',
    'transitions',
    'possession',
    'pressing',
    'goalkeeping',
    'technique',
    ...AGE_PHASES,
  ],
  analyst_scout: [
    'video',
    'tracking_data',
    'event_data',
    'live_scouting',
    'modelling',
    'visualisation',
    'squad_planning',
    'set_pieces',
    ...AGE_PHASES,
  ],
  medical_performance: [
    'rehabilitation',
    'pitch_side_care',
    'load_monitoring',
    'injury_prevention',
    'manual_therapy',
    'speed_and_power',
    'recovery',
    'mental_skills',
    'womens_health',
    ...AGE_PHASES,
  ],
  academy_youth: [
    ...AGE_PHASES,
    'curriculum',
    'coach_development',
    'youth_recruitment',
    'welfare',
    'girls_pathway',
  ],
  media_commercial: [
    'match_day',
    'sponsorship',
    'hospitality',
    'crm',
    'media_relations',
    'short_form_video',
    'brand',
    'retail',
    'fan_engagement',
    ...AGE_PHASES,
  ],
};

export const POSITIONS = valuesFor(POSITIONS_BY_CATEGORY);
