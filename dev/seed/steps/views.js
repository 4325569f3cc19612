import { sql } from '@levelpitch/backend/src/db/sql.js';
import {
  recordImpressions,
  viewOpening,
  viewPage,
  viewProfile,
} from '@levelpitch/backend/src/services/analytics/recording.js';
import { updatePage } from '@levelpitch/backend/src/services/pages/editing.js';
import { inLanes } from '../stage.js';

const HISTORY_DAYS = 92;
const NOTIFICATION_DAYS = 1;
const RECENCY_BIAS = 1.25;
const VIEW_COUNTS = { player: 190, physio: 70, club: 170, agency: 30 };

/** An age of up to `maxAge` days. Recent ages are more likely, so that the charts rise. */
const drawAge = (chance, maxAge) => maxAge * chance.between(0, 1) ** RECENCY_BIAS;

function planActorViews({ chance, scaled, logins }, visitors) {
  return Object.entries(VIEW_COUNTS).flatMap(([login, viewCount]) => {
    const { id, kind } = logins[login];
    const pageCount = kind === 'profile' ? 12 : 4;
    const audience = [
      ...chance.some(visitors.pages, pageCount),
      ...chance.some(visitors.people, 8),
    ];
    const recordView = kind === 'profile' ? viewProfile : viewPage;
    return Array.from({ length: scaled(viewCount) }, () => ({
      visitor: chance.one(audience),
      age: drawAge(chance, HISTORY_DAYS),
      record: (ctx, viewer) => recordView(ctx, viewer, id),
    }));
  });
}

function planOpeningViews({ chance, logins, openings }, visitors) {
  return openings
    .filter(({ page, status }) => Object.values(logins).includes(page) && status !== 'draft')
    .flatMap((opening) =>
      chance.some(visitors.people, 14, 36).map((visitor) => ({
        visitor,
        age: drawAge(chance, opening.age),
        record: (ctx, viewer) => viewOpening(ctx, viewer, opening.id),
      })),
    );
}

function planImpressions({ chance, logins, posts }, visitors) {
  return posts
    .filter(({ author }) => Object.values(logins).includes(author))
    .flatMap((post) =>
      chance.some(visitors.people, 32, 48).map((visitor) => ({
        visitor,
        age: drawAge(chance, post.age),
        record: (ctx, viewer) => recordImpressions(ctx, viewer, { postIds: [post.id] }),
      })),
    );
}

/** Three months of views for the test logins. Scouts browse anonymously. */
export async function seedViews(world) {
  const { at, crowd, pages } = world;
  const visitors = { people: crowd, pages: pages.filter(({ verified }) => verified) };
  for (const scout of visitors.pages.filter(({ type }) => type === 'scout')) {
    await updatePage(at(0), scout.viewer, scout.id, { browsesAnonymously: true });
  }

  const plans = [
    ...planActorViews(world, visitors),
    ...planOpeningViews(world, visitors),
    ...planImpressions(world, visitors),
  ].sort((a, b) => b.age - a.age);
  // A visitor's views are recorded in order, because one that precedes their last is a duplicate.
  await inLanes([...visitors.pages, ...visitors.people], async (visitor) => {
    for (const { age, record } of plans.filter((plan) => plan.visitor === visitor)) {
      await record(at(age), visitor.viewer);
    }
  });

  // Months of these would bury every other notification.
  const ctx = at(NOTIFICATION_DAYS);
  await ctx.db.run(sql`
    DELETE FROM notifications WHERE starts_with(kind, 'profile_viewed') AND created_at < ${ctx.now()}`);
}
