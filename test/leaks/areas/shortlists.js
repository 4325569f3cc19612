import { dataOf } from '../../support/client.js';
import { CLUB_MEMBERS } from '../viewers.js';

export async function createFixtures({ viewers, markers, profiles }) {
  async function createShortlist(page, name, note) {
    const shortlist = await dataOf(page.post(`/pages/${page.id}/shortlists`, { name }));
    const entryPath = `/shortlists/${shortlist.id}/entries/${profiles.anonymous.id}`;
    await dataOf(page.put(entryPath));
    await dataOf(page.patch(entryPath, { note }));
    return shortlist;
  }

  const excludedNote = markers.createText('excludedShortlist.note', []);
  return {
    shortlist: await createShortlist(
      viewers.unlockingPage,
      markers.createText('shortlist.name', CLUB_MEMBERS),
      markers.createText('shortlist.note', CLUB_MEMBERS),
    ),
    // Saved while these pages still had the profile unlocked.
    outdatedShortlists: [
      await createShortlist(viewers.revokedPage, 'Targets'),
      await createShortlist(viewers.hiddenFromPage, 'Targets', excludedNote),
      await createShortlist(viewers.blockedPage, 'Targets', excludedNote),
    ],
  };
}

function buildEntryRequest({ id }, { anonymous }, body) {
  return { params: { id, profileId: anonymous.id }, query: { profileIds: anonymous.id }, body };
}

const createMemberCase = (body) => ({
  request: ({ shortlist, profiles }) => buildEntryRequest(shortlist, profiles, body),
  allowed: CLUB_MEMBERS,
});

const OUTDATED_LIST_CASE = {
  request: ({ outdatedShortlists }) => outdatedShortlists.map((params) => ({ params })),
};

const OUTDATED_ENTRY_CASE = {
  request: ({ outdatedShortlists, profiles }) =>
    outdatedShortlists.map((shortlist) => buildEntryRequest(shortlist, profiles)),
};

export const ROUTES = {
  'GET /pages/{id}/shortlists': [
    { request: ({ viewers }) => ({ params: viewers.unlockingPage }), allowed: CLUB_MEMBERS },
    {
      request: ({ outdatedShortlists }) =>
        outdatedShortlists.map(({ pageId }) => ({ params: { id: pageId } })),
    },
  ],
  'POST /pages/{id}/shortlists': {
    request: ({ viewers }) => ({ params: viewers.unlockingPage, body: { name: 'Summer' } }),
    allowed: CLUB_MEMBERS,
  },
  'GET /shortlists/{id}': [createMemberCase(), OUTDATED_LIST_CASE],
  'PATCH /shortlists/{id}': createMemberCase({ name: 'Changed' }),
  'DELETE /shortlists/{id}': createMemberCase(),
  'GET /shortlists/{id}/entries': [createMemberCase(), OUTDATED_LIST_CASE],
  'GET /shortlists/{id}/comparison': [createMemberCase(), OUTDATED_ENTRY_CASE],
  'PUT /shortlists/{id}/entries/{profileId}': [createMemberCase(), OUTDATED_ENTRY_CASE],
  'PATCH /shortlists/{id}/entries/{profileId}': [
    createMemberCase({ note: 'Changed' }),
    OUTDATED_ENTRY_CASE,
  ],
  'DELETE /shortlists/{id}/entries/{profileId}': [createMemberCase(), OUTDATED_ENTRY_CASE],
};
