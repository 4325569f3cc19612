import * as z from 'zod';
import { acceptedValues, BOARD_KINDS, LISTS } from '../finding/filters.js';
import { MAX_LENGTH } from '../limits.js';
import { line, oneOf, someOf } from './fields.js';

const name = line(MAX_LENGTH.name).min(1);

function savedIn(list, extras) {
  const filters = LISTS[list].filters.map((filter) => [filter, someOf(acceptedValues(filter))]);
  const search = {
    q: line(MAX_LENGTH.query),
    literal: z.boolean(),
    ...Object.fromEntries(filters),
  };
  return z.object({
    name,
    list: z.literal(list),
    search: z.object({ ...search, ...extras }).partial(),
    dailyEmail: z.boolean().default(false),
  });
}

export const savedSearchInput = z.discriminatedUnion('list', [
  savedIn('people'),
  savedIn('board', { kind: oneOf(BOARD_KINDS) }),
]);

export const savedSearchPatch = z
  .object({ name, dailyEmail: z.boolean(), seen: z.boolean() })
  .partial();
