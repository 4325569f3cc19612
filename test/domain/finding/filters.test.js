import { describe, expect, test } from '@jest/globals';
import { overrideFilters } from '../../../domain/finding/filters.js';

describe('overrideFilters', () => {
  test.each([
    [
      'a typed value is added to the chosen ones',
      { level: ['pro'] },
      { level: ['elite', 'pro'] },
      { level: ['pro', 'elite'] },
    ],
    [
      'a typed category replaces the chosen one',
      { category: ['player'], level: ['pro'] },
      { category: ['coaching'] },
      { category: ['coaching'], level: ['pro'] },
    ],
    [
      'a typed role clears a category that excludes it',
      { category: ['player'] },
      { role: ['goalkeeper_coach'] },
      { category: [], role: ['goalkeeper_coach'] },
    ],
    [
      'a typed role keeps categories that include it',
      { category: ['player', 'coaching'] },
      { role: ['goalkeeper_coach'] },
      { category: ['player', 'coaching'] },
    ],
    [
      'a typed category clears a position that excludes it',
      { position: ['LB'] },
      { category: ['coaching'] },
      { position: [] },
    ],
    [
      'a confederation stays a destination',
      { movesTo: ['UEFA'] },
      { category: ['coaching'] },
      { movesTo: ['UEFA'] },
    ],
    [
      'chosen filters never clear each other',
      { category: ['coaching'], position: ['LB'] },
      {},
      { category: ['coaching'], position: ['LB'] },
    ],
  ])('%s', (_name, chosen, typed, expected) => {
    expect(overrideFilters('people', chosen, typed)).toMatchObject(expected);
  });
});
