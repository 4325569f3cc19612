import { LOGINS, PASSWORD } from '../../dev/logins.js';
import { seed } from '../../dev/seed/index.js';
import { PASSWORD as NEW_ACCOUNT_PASSWORD } from './cast.js';
import { dataOf } from './client.js';
import { startWorld } from './world.js';

const SCALE = 0.08;

const createUserClient = (world, { token }) =>
  world.guest.withHeaders({ Authorization: `Bearer ${token}` });

/** Signs in each test login, and a `newcomer` who has no profile and is invited to the club. */
async function createSessions(world) {
  const signIn = (email, password) => dataOf(world.guest.post('/auth/login', { email, password }));
  const sessions = {};
  for (const [login, { email }] of Object.entries(LOGINS)) {
    sessions[login] = await signIn(email, PASSWORD);
  }

  const { email } = await world.account();
  const invitationsPath = `/pages/${sessions.club.account.actors[0].id}/member-invitations`;
  await dataOf(createUserClient(world, sessions.club).post(invitationsPath, { email }));
  return { ...sessions, newcomer: await signIn(email, NEW_ACCOUNT_PASSWORD) };
}

async function findIds(world, sessions) {
  const getList = (login, path) => dataOf(createUserClient(world, sessions[login]).get(path));
  const getFirstId = async (login, path) => (await getList(login, path))[0].id;

  const club = sessions.club.account.actors[0].id;
  const openings = await getList('player', `/pages/${club}/openings`);
  const shortlist = await getFirstId('club', `/pages/${club}/shortlists`);
  const entries = await getList('club', `/shortlists/${shortlist}/entries`);
  return {
    club,
    player: sessions.player.account.actors[0].id,
    guardian: sessions.guardian.account.actors[0].id,
    opening: openings.find(({ position }) => position === 'LB').id,
    sentApplication: await getFirstId('player', '/applications'),
    receivedApplication: await getFirstId('club', '/applications'),
    conversation: await getFirstId('player', '/conversations'),
    post: await getFirstId('club', `/actors/${club}/posts`),
    savedSearch: await getFirstId('player', '/saved-searches'),
    shortlist,
    firstEntry: entries[0].profile.id,
    secondEntry: entries[1].profile.id,
    youth: await getFirstId('guardian', '/account/youth'),
  };
}

/**
 * `startWorld` with a small seed. Adds `sessions` (`{ token, account }` by login) and the `ids`
 * that the URLs of `screens.js` need.
 */
export async function startSeededWorld() {
  const world = await startWorld({}, { populate: (ctx) => seed(ctx, { scale: SCALE }) });
  const sessions = await createSessions(world);
  return { ...world, sessions, ids: await findIds(world, sessions) };
}
