import { getButton, getDialog, getVisibleText, signIn } from '../support/app.js';
import { expect, test } from '../support/browser.js';

async function openApplySheet(world, page) {
  const club = await world.club();
  const opening = await club.publish();
  const player = await world.person({ alias: 'Overlap 3' });
  await signIn(page, player, `/openings/${opening.id}`);
  await getButton(page, 'Apply as Overlap 3').click();
  return { club, opening, player };
}

test('Acceptance check 5: Duplicate application', async ({ world, page }) => {
  const { club, opening, player } = await openApplySheet(world, page);
  await player.post(`/openings/${opening.id}/applications`, { profileId: player.id });

  await getButton(page, 'Send application').click();

  await expect(getDialog(page).getByRole('alert')).toContainText('Already applied');
  const applications = await club.get(`/openings/${opening.id}/applications`);
  expect(applications.data).toHaveLength(1);
});

test('rejects an application to an opening that has closed', async ({ world, page }) => {
  const { club, opening } = await openApplySheet(world, page);
  await club.patch(`/openings/${opening.id}`, { status: 'closed' });

  await getButton(page, 'Send application').click();

  await expect(getDialog(page).getByRole('alert')).toContainText('This opening is closed');
});

test('allows applying again after a withdrawal', async ({ world, page }) => {
  const { player } = await openApplySheet(world, page);
  await getButton(page, 'Send application').click();
  await page.getByRole('link', { name: 'View application' }).click();
  await getButton(page, 'Withdraw').click();
  await getButton(getDialog(page), 'Withdraw').click();

  await page.getByRole('link', { name: 'Apply again' }).click();
  await getButton(page, 'Send application').click();

  await expect(getVisibleText(page, 'Already applied')).toBeVisible();
  const applications = await player.get('/applications');
  expect(applications.data).toMatchObject([{ status: 'submitted' }]);
});
