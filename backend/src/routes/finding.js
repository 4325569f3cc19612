import { acceptedValues, BOARD_KINDS, LISTS } from '@levelpitch/domain/finding/filters.js';
import { MAX_LENGTH } from '@levelpitch/domain/limits.js';
import { PAGE_TYPES } from '@levelpitch/domain/pages.js';
import { findOnBoard } from '../services/finding/board.js';
import { findPages } from '../services/finding/pages.js';
import { findPeople } from '../services/finding/people.js';
import { listQuery, optionalQuery, paged } from './answers.js';

const TYPED = optionalQuery('q')
  .isLength({ max: MAX_LENGTH.query })
  .withMessage({ code: 'too_long', limit: MAX_LENGTH.query });

// Both kinds are the same as neither.
const KIND_RULE = listQuery('kind', BOARD_KINDS).customSanitizer((kinds) =>
  new Set(kinds).size === 1 ? kinds[0] : undefined,
);

const createFilterRule = (filter) => listQuery(filter, acceptedValues(filter));

export const createSearchRules = ({ filters, sorts }) => [
  TYPED,
  optionalQuery('literal').isBoolean().toBoolean(),
  optionalQuery('preferTyped').isBoolean().toBoolean(),
  optionalQuery('sort').isIn(sorts),
  ...filters.map(createFilterRule),
];

export const addFindingRoutes = (router, ctx) =>
  router
    .get(
      '/people',
      paged(
        ({ viewer, query }) => findPeople(ctx, viewer, query),
        [...createSearchRules(LISTS.people), optionalQuery('openingId').isUUID()],
      ),
    )
    .get(
      '/board',
      paged(
        ({ viewer, query }) => findOnBoard(ctx, viewer, query),
        [...createSearchRules(LISTS.board), KIND_RULE],
      ),
    )
    .get(
      '/pages',
      paged(
        ({ viewer, query }) => findPages(ctx, viewer, query),
        [TYPED, createFilterRule('verified'), listQuery('type', PAGE_TYPES)],
      ),
    );
