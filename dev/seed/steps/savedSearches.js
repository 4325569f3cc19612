import {
  parseSavedSearch,
  saveSearch,
} from '@levelpitch/backend/src/services/alerts/savedSearches.js';
import { sendAlerts } from '@levelpitch/backend/src/services/alerts/telling.js';

const AGE = 42;

const board = (name, search) => ({ name, list: 'board', search });
const people = (name, search) => ({ name, list: 'people', search });

const SEARCHES = {
  player: [
    board('Left-back in Spain or Portugal', { position: ['LB', 'LWB'], country: ['ES', 'PT'] }),
    board('Loans one level up', { category: ['player'], level: ['pro'], contractType: ['loan'] }),
  ],
  physio: [board('Pro and elite physio', { role: ['physiotherapist'], level: ['pro', 'elite'] })],
  club: [
    people('Confirmed left-backs', { position: ['LB'], level: ['semi_pro'], confirmed: ['true'] }),
    people('Physios in Spain', { role: ['physiotherapist'], country: ['ES'] }),
  ],
  agency: [
    people('Proven centre-backs', { position: ['CB'], level: ['pro'], confirmed: ['true'] }),
  ],
};

/** It runs before openings are published and levels confirmed, so that those are new matches. */
export async function seedSavedSearches({ at, logins }) {
  for (const [login, searches] of Object.entries(SEARCHES)) {
    for (const search of searches) {
      const { viewer } = logins[login];
      await saveSearch(at(AGE), viewer, await parseSavedSearch(at(AGE), viewer, search));
    }
  }
}

export const announceMatches = ({ at }) => sendAlerts(at(0));
