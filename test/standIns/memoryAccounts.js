import { randomUUID } from 'node:crypto';
import { getRevealedIdentity } from '@levelpitch/domain/chat/identity.js';
import { accountInput } from '@levelpitch/domain/inputs/account.js';
import { pageInput } from '@levelpitch/domain/inputs/page.js';
import { getProfileInput } from '@levelpitch/domain/inputs/profile.js';
import { accept, found, Refusal } from '@levelpitch/domain/refusals.js';
import { getVisibleProfile } from '@levelpitch/domain/visibility.js';

const PLAYER = { category: 'player', role: 'player', country: 'ES', alias: 'Alias' };
const CLUB = { type: 'club', country: 'ES', level: 'pro', name: 'Club' };

/** The accounts, sessions and actors of the in-memory server. */
export function createMemoryAccounts({ actors, now, onSignOut }) {
  const accountsByToken = new Map();
  const profiles = new Map();
  const viewContext = { now, mediaUrl: () => null };

  function authenticateToken(token) {
    if (!accountsByToken.has(token)) throw new Refusal('signed_out');
    return accountsByToken.get(token);
  }

  function createAccount() {
    const token = randomUUID();
    accountsByToken.set(token, { id: randomUUID(), actorIds: [], notifications: [] });
    return token;
  }

  function addActor({ card, revealedIdentity }, token = createAccount()) {
    const account = authenticateToken(token);
    const { id, kind, name, photoUrl, verified } = card;
    const party = { id, kind, name, photoUrl, verified };
    actors.set(id, { id, account, card, party, revealedIdentity });
    account.actorIds.push(id);
    account.activeProfileId ??= id;
    return { id, token, accountId: account.id };
  }

  /** Adds a profile to the account of `token`, or to a new one. */
  function addPerson(values, token) {
    const input = accept(getProfileInput(now()), { ...PLAYER, ...values });
    const stored = {
      ...input,
      id: randomUUID(),
      photoId: null,
      experience: [],
      verified: false,
      confirmed: false,
    };
    profiles.set(stored.id, stored);
    const { bio, experience, highlights, expectations, lockedFields, ...card } = getVisibleProfile(
      stored,
      'anyone',
      viewContext,
    );
    return addActor({ card, revealedIdentity: getRevealedIdentity(stored, viewContext) }, token);
  }

  /** Adds a page to the account of `token`, or to a new one. */
  function addClub(values, token) {
    const { name, type, country, city, level } = accept(pageInput, { ...CLUB, ...values });
    const card = {
      id: randomUUID(),
      kind: 'page',
      name,
      type,
      country,
      city,
      level,
      photoUrl: null,
      verified: false,
    };
    return addActor({ card }, token);
  }

  const formatAccount = ({ id, activeProfileId, actorIds }) => ({
    id,
    email: `${id}@example.test`,
    emailVerified: true,
    kycStatus: 'none',
    language: 'en',
    activeProfileId,
    actors: actorIds.map((actorId) => actors.get(actorId).card),
  });

  const routes = {
    'GET /account': ({ account }) => ({ data: formatAccount(account) }),
    'PATCH /account': ({ account, body }) => ({
      data: formatAccount(Object.assign(account, accept(accountInput, body))),
    }),
    'GET /profiles/{id}'({ account, id }) {
      const audience = account.actorIds.includes(id) ? 'owner' : 'anyone';
      return { data: getVisibleProfile(found(profiles.get(id)), audience, viewContext) };
    },
    'POST /auth/logout'({ token }) {
      accountsByToken.delete(token);
      onSignOut(token);
      return { data: null };
    },
  };
  const getSession = (token) => ({ token, account: formatAccount(authenticateToken(token)) });
  return { routes, authenticateToken, addPerson, addClub, getSession };
}
