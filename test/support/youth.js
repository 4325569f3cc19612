import { GUARDIAN_PROFILE } from '@levelpitch/domain/youth.js';
import { dataOf } from './client.js';

export const CURRENT_YEAR = new Date().getUTCFullYear();
export const GUARDIAN = { alias: 'Touchline Parent', realName: 'Sabela Outeiro' };
export const REQUEST_MESSAGE = 'We would like to invite the player to an open training day.';

export const YOUTH_INPUT = {
  birthYear: CURRENT_YEAR - 14,
  positions: ['LB'],
  level: 'amateur',
  game: 'women',
  country: 'ES',
  metrics: { heightCm: 158, dominantFoot: 'left', sprint30mSec: 4.62 },
  relation: 'guardian',
  consent: true,
};

export const createGuardian = (world, profile) =>
  world.person({ ...GUARDIAN_PROFILE, ...GUARDIAN, level: null, verified: true, ...profile });

export const createYouthProfile = (representative, input) =>
  dataOf(representative.post('/youth', { ...YOUTH_INPUT, ...input }));

export const sendContactRequest = (page, youth) =>
  page.post(`/youth/${youth.id}/contact-requests`, { message: REQUEST_MESSAGE });
