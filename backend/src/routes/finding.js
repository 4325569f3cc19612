import { acceptedValues, BOARD_KINDS, LISTS } from '@levelpitch/domain/finding/filters.js';
import { MAX_LENGTH } from '@levelpitch/domain/limits.js';
import { PAGE_TYPES } from '@levelpitch/domain/pages.js';
import { Router } from 'express';
import { findOnBoard } from '../services/finding/board.js';
import { findPages } from '../services/finding/pages.js';
import { findPeople } from '../services/finding/people.js';
import { listQuery, optionalQuery, paged } from './answers.js';

/** Skips `chain` if the parameter `name` is absent, as most are: a chain is slow even without a value. */
const skipIfAbsent = (name, chain) => ({
  run: (req) => (req.query[name] === undefined ? null : chain.run(req)),
});

const TYPED = skipIfAbsent(
  'q',
  optionalQuery('q')
    .isLength({ max: MAX_LENGTH.query })
    .withMessage({ code: 'too_long', limit: MAX_LENGTH.query }),
);

const createFilterRule = (filter) =>
  skipIfAbsent(filter, listQuery(filter, acceptedValues(filter)));

export const createSearchRules = ({ filters, sorts }) => [
  TYPED,
  skipIfAbsent('literal', optionalQuery('literal').isBoolean().toBoolean()),
  skipIfAbsent('sort', optionalQuery('sort').isIn(sorts)),
  ...filters.map(createFilterRule),
];

export const createFindingRouter = (ctx) =>
  Router()
    .get(
      '/people',
      paged(
        ({ viewer, query }) => findPeople(ctx, viewer, query),
        [
          ...createSearchRules(LISTS.people),
          skipIfAbsent('openingId', optionalQuery('openingId').isUUID()),
        ],
      ),
    )
    .get(
      '/board',
      paged(
        ({ viewer, query }) => findOnBoard(ctx, viewer, query),
        [
          ...createSearchRules(LISTS.board),
          skipIfAbsent('kind', optionalQuery('kind').isIn(BOARD_KINDS)),
        ],
      ),
    )
    .get(
      '/pages',
      paged(
        ({ viewer, query }) => findPages(ctx, viewer, query),
        [TYPED, createFilterRule('verified'), listQuery('type', PAGE_TYPES)],
      ),
    );
