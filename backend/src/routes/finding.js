import { acceptedValues, BOARD_KINDS, LISTS } from '@levelpitch/domain/finding/filters.js';
import { MAX_LENGTH } from '@levelpitch/domain/limits.js';
import { PAGE_TYPES } from '@levelpitch/domain/pages.js';
import { Router } from 'express';
import { findOnBoard } from '../services/finding/board.js';
import { findPages } from '../services/finding/pages.js';
import { findPeople } from '../services/finding/people.js';
import { listQuery, optionalQuery, paged } from './answers.js';

const TYPED = optionalQuery('q')
  .isLength({ max: MAX_LENGTH.query })
  .withMessage({ code: 'too_long', limit: MAX_LENGTH.query });

/** Skips validation if `filter` is absent, as most are: a chain is slow even without a value. */
function createFilterRule(filter) {
  const chain = listQuery(filter, acceptedValues(filter));
  return { run: (req) => (req.query[filter] === undefined ? null : chain.run(req)) };
}

export const createSearchRules = ({ filters, sorts }) => [
  TYPED,
  optionalQuery('literal').isBoolean().toBoolean(),
  optionalQuery('sort').isIn(sorts),
  ...filters.map(createFilterRule),
];

export const createFindingRouter = (ctx) =>
  Router()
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
        [...createSearchRules(LISTS.board), optionalQuery('kind').isIn(BOARD_KINDS)],
      ),
    )
    .get(
      '/pages',
      paged(
        ({ viewer, query }) => findPages(ctx, viewer, query),
        [TYPED, createFilterRule('verified'), listQuery('type', PAGE_TYPES)],
      ),
    );
