import { inviteToApply } from '@levelpitch/backend/src/services/applications/invitations.js';
import {
  acceptMemberInvitation,
  inviteMember,
} from '@levelpitch/backend/src/services/members/invitations.js';
import { addEntry, setEntryNote } from '@levelpitch/backend/src/services/shortlists/entries.js';
import { createShortlist } from '@levelpitch/backend/src/services/shortlists/shortlists.js';

const SHORTLISTS = [
  { login: 'club', name: 'Medical staff', category: 'medical_performance' },
  { login: 'club', name: 'January window', category: 'player' },
  { login: 'agency', name: 'Players to watch', category: 'player' },
];

/** One per entry of a shortlist. */
const NOTES = [
  null,
  'Two good references. Ask about the notice period.',
  null,
  'Would need housing.',
  'First choice. Arrange a visit this week.',
];

async function seedShortlist({ at, crowd, logins }, { login, name, category }) {
  const { id: pageId, viewer } = logins[login];
  const { id } = await createShortlist(at(NOTES.length), viewer, pageId, { name });
  const people = crowd.filter((person) => person.searchable && person.category === category);

  for (const [index, person] of people.slice(0, NOTES.length).entries()) {
    const ctx = at(NOTES.length - index);
    const entry = { id, profileId: person.id };
    await addEntry(ctx, viewer, entry);
    await setEntryNote(ctx, viewer, entry, { note: NOTES[index] });
  }
}

/** The physiotherapist joins the club's page and keeps her own profile active. */
async function seedMembers({ at, logins: { club, physio } }) {
  const { id } = await inviteMember(at(3), club.viewer, club.id, { email: physio.viewer.email });
  await acceptMemberInvitation(at(3), physio.viewer, id);
  await inviteMember(at(1), club.viewer, club.id, { email: 'chief.scout@levelpitch.test' });
}

export async function seedHiring(world) {
  for (const shortlist of SHORTLISTS) await seedShortlist(world, shortlist);
  await seedMembers(world);

  const { id, page } = world.openings.find(
    ({ title }) => title === 'Wing-back for the spring season',
  );
  await inviteToApply(world.at(1), page.viewer, id, { profileId: world.logins.player.id });
}
