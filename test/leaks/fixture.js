import { readdir } from 'node:fs/promises';
import { enqueue } from '@levelpitch/backend/src/jobs/queue.js';
import { dataOf } from '../support/client.js';
import { createMarkerRegistry } from './markers.js';
import { createOwner } from './owner.js';
import { createOtherViewers } from './viewers.js';

export const AREAS = [];
for (const fileName of await readdir(new URL('areas', import.meta.url))) {
  AREAS.push(await import(`./areas/${fileName}`));
}

/** Every case of every area, each with its `route`, such as "GET /profiles/{id}". */
export const ROUTE_CASES = AREAS.flatMap((area) => Object.entries(area.ROUTES)).flatMap(
  ([route, cases]) => [cases].flat().map((routeCase) => ({ route, ...routeCase })),
);

async function unlockProfiles({ viewers, profiles }) {
  const { unlockingPage, revokedPage, hiddenFromPage, blockedPage } = viewers;
  for (const page of [unlockingPage, revokedPage, hiddenFromPage, blockedPage]) {
    for (const { id } of Object.values(profiles))
      await dataOf(page.post(`/profiles/${id}/unlocks`));
  }
}

async function withdrawAccess({ viewers, profiles, unsearchableProfile }) {
  const { owner, revokedPage, hiddenFromPage, blockedPage, blockedPerson } = viewers;
  for (const { id } of Object.values(profiles)) {
    await dataOf(owner.delete(`/profiles/${id}/unlocks?pageId=${revokedPage.id}`));
  }
  for (const { id } of [...Object.values(profiles), unsearchableProfile]) {
    await dataOf(owner.put(`/profiles/${id}/hidden-from/${hiddenFromPage.id}`));
    await dataOf(owner.as(id).put(`/blocks/${blockedPage.id}`));
    await dataOf(owner.as(id).put(`/blocks/${blockedPerson.id}`));
  }
}

/**
 * Builds the data that every case reads. Access is withdrawn after the areas have added theirs, so
 * the excluded viewers have earlier unlocks, applications and notifications that could leak.
 */
export async function createFixture(world) {
  const markers = createMarkerRegistry();
  const otherViewers = await createOtherViewers(world);
  const { owner, profiles, unsearchableProfile, ownerPage } = await createOwner(world, markers);
  const fixture = {
    world,
    markers,
    viewers: { ...otherViewers, owner },
    profiles,
    unsearchableProfile,
    ownerPage,
    opening: await otherViewers.unlockingPage.publish(),
    // No item sent to another account may hold values from two of these groups.
    identityGroups: [
      [owner.accountId, owner.email, ownerPage.id],
      ...[...Object.values(profiles), unsearchableProfile].map(({ id, alias }) => [id, alias]),
    ],
  };

  await unlockProfiles(fixture);
  for (const area of AREAS) Object.assign(fixture, await area.createFixtures?.(fixture));
  await world.jobsDone();
  fixture.mailsBeforeWithdrawal = [...world.mailbox.messages];

  await withdrawAccess(fixture);
  for (const task of ['sendAlerts', 'planDailyMail']) {
    await enqueue(world.ctx, task, {});
    await world.jobsDone();
  }
  return fixture;
}
