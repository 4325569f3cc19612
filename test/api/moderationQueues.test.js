import { beforeAll, expect, test } from '@jest/globals';
import { MINUTE } from '@levelpitch/domain/time.js';
import { dataOf } from '../support/client.js';
import { takeIdentityCheck } from '../support/identity.js';
import { moderatorIn } from '../support/moderator.js';
import { useWorld } from '../support/useWorld.js';

const NAMES = ['First', 'Second', 'Third'];

const world = useWorld();

let moderator;
beforeAll(async () => {
  moderator = await moderatorIn(world);
  for (const name of NAMES) {
    const club = await world.club({ name });
    await takeIdentityCheck(club, { name });
    await dataOf(club.post(`/pages/${club.id}/verification`, { evidence: 'Registry entry' }));
    await dataOf(
      moderator.post('/reports', { targetType: 'page', targetId: club.id, reason: 'spam' }),
    );
    world.clock.advance(MINUTE);
  }
});

test.each([
  ['/admin/page-requests', (page) => page.name],
  ['/admin/identity-results', (result) => result.account.checkedName],
  ['/admin/reports', (report) => report.author.name],
])('%s is oldest first, across pages', async (path, getName) => {
  const firstPage = await moderator.get(`${path}?limit=2`);
  const secondPage = await moderator.get(`${path}?cursor=${firstPage.meta.nextCursor}`);
  expect([...firstPage.data, ...secondPage.data].map(getName)).toEqual(NAMES);
});
