import { beforeEach, describe, expect, test } from '@jest/globals';
import { update } from '@levelpitch/backend/src/db/sql.js';
import { changeStanding } from '@levelpitch/backend/src/services/accounts/standing.js';
import { MEMBER_INVITATION_LIFETIME } from '@levelpitch/domain/hiring.js';
import { dataOf } from '../../support/client.js';
import { addMember, getMemberPath, submitApplication } from '../../support/hiring.js';
import { connectSocket } from '../../support/sockets.js';
import { useWorld } from '../../support/useWorld.js';
import { waitUntil } from '../../support/waitUntil.js';

const world = useWorld();
let club, colleague;

beforeEach(async () => {
  club = await world.club({ name: 'Atlético Ribamar', verified: true });
  colleague = await world.person();
});

const inviteMember = (email, user = club) =>
  user.post(`/pages/${club.id}/member-invitations`, { email });
const acceptInvitation = (user, { id }) => user.post(`/member-invitations/${id}/acceptance`);
const listMembers = (user = club) => user.get(`/pages/${club.id}/members`);

describe('an invitation', () => {
  test('is mailed to an address that has no account, however it was typed', async () => {
    await inviteMember(' New.Coach@Example.test ');
    const [mail] = await world.mailsTo('new.coach@example.test');
    expect(mail.text).toContain('Atlético Ribamar');
    expect(mail.text).toContain(`${world.origin}/join`);
  });

  test('makes the page active for an account that has no profile', async () => {
    const account = await world.account();
    await addMember(club, account);
    expect((await account.get('/account')).data.activeProfileId).toBe(club.id);
  });

  test('cannot be accepted by another account', async () => {
    const invitation = await dataOf(inviteMember('someone.else@example.test'));
    expect((await acceptInvitation(colleague, invitation)).status).toBe(404);
  });

  test('cannot be read or accepted before the e-mail is confirmed', async () => {
    const account = await world.account({ confirmed: false });
    const invitation = await dataOf(inviteMember(account.email));
    expect((await account.get('/member-invitations')).error.code).toBe('email_unconfirmed');
    expect((await acceptInvitation(account, invitation)).error.code).toBe('email_unconfirmed');
  });

  test.each([
    ['expired', () => world.clock.advance(MEMBER_INVITATION_LIFETIME)],
    ['revoked', ({ id }) => club.delete(`/pages/${club.id}/member-invitations/${id}`)],
    ['declined', ({ id }) => colleague.delete(`/member-invitations/${id}`)],
  ])('cannot be accepted once %s', async (_name, endInvitation) => {
    const invitation = await dataOf(inviteMember(colleague.email));
    await endInvitation(invitation);
    expect((await acceptInvitation(colleague, invitation)).status).toBe(404);
  });

  test('keeps the role of a member who has moved to the invited address', async () => {
    const email = 'new.address@example.test';
    const invitation = await dataOf(inviteMember(email));
    await world.ctx.db.run(update('accounts', club.accountId, { email }));
    expect((await acceptInvitation(club, invitation)).data.memberRole).toBe('admin');
  });

  test('is refused for a current member', async () => {
    expect((await inviteMember(club.email)).error.code).toBe('already_member');
  });
});

describe('a member', () => {
  let memberPath, adminPath;
  beforeEach(async () => {
    memberPath = await addMember(club, colleague);
    adminPath = await getMemberPath(club, club);
  });

  test('is listed by e-mail, with no profile or account id', async () => {
    const body = JSON.stringify((await listMembers()).data);
    expect(body).toContain(colleague.email);
    expect(body).not.toContain(colleague.id);
    expect(body).not.toContain(colleague.accountId);
  });

  test('cannot manage members', async () => {
    const responses = [
      await inviteMember('friend@example.test', colleague),
      await colleague.patch(memberPath, { role: 'admin' }),
      await colleague.delete(adminPath),
    ];
    for (const { error } of responses) expect(error.code).toBe('admins_only');
  });

  test('can leave', async () => {
    await dataOf(colleague.delete(memberPath));
    expect((await listMembers()).data.members).toMatchObject([{ email: club.email }]);
  });

  test("loses the page's applicants and notifications on removal", async () => {
    const { id } = await submitApplication(await world.person(), await club.publish());
    await club.delete(memberPath);
    expect((await colleague.get(`/applications/${id}`)).status).toBe(404);
    expect(JSON.stringify((await colleague.get('/notifications')).data)).not.toContain(id);
  });

  test('returns to their own profile on removal', async () => {
    await colleague.patch('/account', { activeProfileId: club.id });
    await club.delete(memberPath);
    expect((await colleague.get('/account')).data.activeProfileId).toBe(colleague.id);
  });

  test('is disconnected on removal', async () => {
    const socket = await connectSocket(world.origin, colleague);
    await club.delete(memberPath);
    expect(await waitUntil(() => socket.disconnected)).toBe(true);
  });

  test('the last admin can neither leave nor step down', async () => {
    expect((await club.delete(adminPath)).error.code).toBe('last_admin');
    expect((await club.patch(adminPath, { role: 'member' })).error.code).toBe('last_admin');
  });

  test('can leave while every admin is suspended', async () => {
    await changeStanding(world.ctx, club.accountId, { suspended: true });
    expect((await colleague.delete(memberPath)).status).toBe(200);
  });

  test('cannot return through an invitation that they sent before their removal', async () => {
    const secondAccount = await world.account();
    await club.patch(memberPath, { role: 'admin' });
    const invitation = await dataOf(inviteMember(secondAccount.email, colleague));
    await club.delete(memberPath);
    expect((await acceptInvitation(secondAccount, invitation)).status).toBe(404);
  });

  test('only one of two admins who remove each other succeeds', async () => {
    await club.patch(memberPath, { role: 'admin' });
    const responses = await Promise.all([club.delete(memberPath), colleague.delete(adminPath)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  test('the badge goes with the last identity-checked admin', async () => {
    await club.patch(memberPath, { role: 'admin' });
    await club.delete(adminPath);
    expect((await colleague.get(`/pages/${club.id}`)).data.verified).toBe(false);
  });
});
