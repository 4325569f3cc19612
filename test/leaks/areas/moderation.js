import { dataOf } from '../../support/client.js';
import { takeIdentityCheck } from '../../support/identity.js';

const MODERATOR_ONLY = ['moderator'];
const NOTE = { note: 'Breaks the rules.' };

export async function createFixtures({ world, viewers, markers, profiles }) {
  const { moderator, unlockingPage } = viewers;
  // The desk shows an account's checked name, which is made of these words.
  for (const label of [
    'account.checkedName',
    ...Object.keys(profiles).map((name) => `${name}.realName`),
  ]) {
    markers.allowViewers(label, MODERATOR_ONLY, /\/admin\/(accounts|pages|page-requests) /);
  }

  // The reporter has unlocked these profiles, and the desk must not inherit that access.
  const reportProfile = ({ id }, details) =>
    dataOf(
      unlockingPage.post('/reports', {
        targetType: 'profile',
        targetId: id,
        reason: 'spam',
        details,
      }),
    );
  const details = markers.createText('report.details', MODERATOR_ONLY);
  const report = await reportProfile(profiles.anonymous, details);
  markers.allowViewers('anonymous.area', MODERATOR_ONLY, /\/admin\/reports/);
  await reportProfile(profiles.unlockedOnly);
  await reportProfile(profiles.hiddenFields);

  const suspended = await world.person({
    alias: markers.createText('suspended.alias', MODERATOR_ONLY),
  });
  const upheldReport = await reportProfile(suspended);
  const decision = { ...NOTE, remove: false, suspend: true };
  await dataOf(moderator.post(`/admin/reports/${upheldReport.id}/decision`, decision));

  const name = markers.createText('identityResult.checkedName', MODERATOR_ONLY);
  await takeIdentityCheck(await world.account(), { name });
  const [identityResult] = await dataOf(moderator.get('/admin/identity-results'));
  return { report, upheldReport, suspended, identityResult };
}

const restrictToModerator = (request) => ({ request, allowed: MODERATOR_ONLY });

export const ROUTES = {
  'POST /reports': {
    request: ({ profiles }) => ({
      body: { targetType: 'profile', targetId: profiles.anonymous.id, reason: 'other' },
    }),
  },
  'GET /admin/overview': restrictToModerator(),
  'GET /admin/page-requests': restrictToModerator(),
  'GET /admin/pages': restrictToModerator(),
  'POST /admin/pages/{id}/decision': restrictToModerator(({ ownerPage }) => ({
    params: ownerPage,
    body: { approve: true },
  })),
  'POST /admin/pages/{id}/withdrawal': restrictToModerator(({ viewers }) => ({
    params: viewers.verifiedPage,
    body: NOTE,
  })),
  'GET /admin/identity-results': restrictToModerator(),
  'POST /admin/identity-results/{id}/review': restrictToModerator(({ identityResult }) => ({
    params: identityResult,
  })),
  'GET /admin/reports': restrictToModerator(() => [
    { query: { status: 'open' } },
    { query: { status: 'resolved' } },
  ]),
  'POST /admin/reports/{id}/decision': restrictToModerator(({ report }) => ({
    params: report,
    body: { ...NOTE, remove: true, suspend: true },
  })),
  'POST /admin/reports/{id}/restoration': restrictToModerator(({ upheldReport }) => ({
    params: upheldReport,
  })),
  'GET /admin/accounts': restrictToModerator(({ viewers }) => ({
    query: { q: viewers.owner.email },
  })),
  'POST /admin/accounts/{id}/suspension': restrictToModerator(({ viewers }) => ({
    params: { id: viewers.owner.accountId },
    body: NOTE,
  })),
  'POST /admin/accounts/{id}/restoration': restrictToModerator(({ suspended }) => ({
    params: { id: suspended.accountId },
  })),
  'GET /admin/audit': restrictToModerator(),
};
