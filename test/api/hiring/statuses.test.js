import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { APPLICATION_STATUSES } from '@levelpitch/domain/statuses.js';
import { dataOf } from '../../support/client.js';
import { addMember, submitApplication } from '../../support/hiring.js';
import { useWorld } from '../../support/useWorld.js';

const RACE_ROUNDS = 5;
const DECISIONS = ['shortlisted', 'rejected', 'offered'];

/** By party and current status. A repeat of the party's own change succeeds and does nothing. */
const ALLOWED_STATUSES = {
  club: {
    submitted: DECISIONS,
    viewed: DECISIONS,
    shortlisted: DECISIONS,
    rejected: DECISIONS,
    offered: DECISIONS,
    withdrawn: [],
  },
  candidate: {
    submitted: ['withdrawn'],
    viewed: ['withdrawn'],
    shortlisted: ['withdrawn'],
    rejected: [],
    offered: ['withdrawn'],
    withdrawn: ['withdrawn'],
  },
};

const world = useWorld();
let club, member, candidate, otherCandidate, outsider, opening;

beforeAll(async () => {
  [club, outsider] = [await world.club({ verified: true }), await world.club()];
  [member, candidate, otherCandidate] = [
    await world.person(),
    await world.person(),
    await world.person(),
  ];
  await addMember(club, member);
});
beforeEach(async () => {
  opening = await club.publish();
});

/** Returns the API path of a new application that has `status`. */
async function createApplication(status = 'submitted') {
  const { id } = await submitApplication(candidate, await club.publish());
  const path = `/applications/${id}`;
  if (status === 'viewed') await dataOf(club.get(path));
  if (status === 'withdrawn') await dataOf(candidate.patch(path, { status }));
  if (DECISIONS.includes(status)) await dataOf(club.patch(path, { status }));
  return path;
}

const getStatus = async (path) => (await dataOf(candidate.get(path))).status;
const getEventKinds = async (path, user = candidate) =>
  (await dataOf(user.get(path))).timeline.map(({ kind }) => kind);

describe.each(APPLICATION_STATUSES)('an application that is %s', (currentStatus) => {
  describe.each(Object.keys(ALLOWED_STATUSES))('the %s', (party) => {
    const allowedStatuses = ALLOWED_STATUSES[party][currentStatus];
    const refusedStatuses = APPLICATION_STATUSES.filter(
      (status) => !allowedStatuses.includes(status),
    );
    const setStatus = (path, status) => ({ club, candidate })[party].patch(path, { status });

    for (const status of allowedStatuses) {
      test(`can set ${status}`, async () => {
        const path = await createApplication(currentStatus);
        expect(await setStatus(path, status)).toMatchObject({ status: 200, data: { status } });
      });
    }

    test(`cannot set ${refusedStatuses.join(', ')}`, async () => {
      const path = await createApplication(currentStatus);
      for (const status of refusedStatuses)
        expect((await setStatus(path, status)).error.code).toBe('status_not_allowed');
      expect(await getStatus(path)).toBe(currentStatus);
    });
  });

  test('an outsider can set no status', async () => {
    const path = await createApplication(currentStatus);
    for (const status of APPLICATION_STATUSES)
      expect((await outsider.patch(path, { status })).status).toBe(404);
  });
});

describe('concurrent requests', () => {
  test('apply against close: the candidate is either refused or told of the closing', async () => {
    for (let round = 0; round < RACE_ROUNDS; round++) {
      const { id } = await club.publish();
      const [response] = await Promise.all([
        candidate.post(`/openings/${id}/applications`, { profileId: candidate.id }),
        club.patch(`/openings/${id}`, { status: 'closed' }),
      ]);
      const outcome =
        response.error?.code ?? (await getEventKinds(`/applications/${response.data.id}`));
      expect(['opening_closed', ['submitted', 'closed']]).toContainEqual(outcome);
    }
  });

  test('withdraw against offer: the withdrawal is always last', async () => {
    for (let round = 0; round < RACE_ROUNDS; round++) {
      const path = await createApplication();
      const [offer] = await Promise.all([
        club.patch(path, { status: 'offered' }),
        candidate.patch(path, { status: 'withdrawn' }),
      ]);
      expect(await getStatus(path)).toBe('withdrawn');
      expect(await getEventKinds(path)).toEqual(
        offer.error ? ['submitted', 'withdrawn'] : ['submitted', 'offered', 'withdrawn'],
      );
    }
  });

  test('two members open it: it is viewed once', async () => {
    const path = await createApplication();
    await Promise.all([club.get(path), member.get(path)]);
    expect(await getEventKinds(path)).toEqual(['submitted', 'viewed']);
  });

  test('two members send the same decision: it and its message are recorded once', async () => {
    const path = await createApplication();
    const input = { status: 'offered', message: 'Join us.' };
    await Promise.all([club.patch(path, input), member.patch(path, input)]);
    expect(await getEventKinds(path)).toEqual(['submitted', 'offered', 'replied']);
  });

  test('two members disagree: both are recorded, and the later one holds', async () => {
    const path = await createApplication();
    await Promise.all([
      club.patch(path, { status: 'offered' }),
      member.patch(path, { status: 'rejected' }),
    ]);
    const kinds = await getEventKinds(path);
    expect(kinds.toSorted()).toEqual(['offered', 'rejected', 'submitted']);
    expect(await getStatus(path)).toBe(kinds.at(-1));
  });
});

test('a message is sent again when its decision is made again', async () => {
  const path = await createApplication();
  const rejection = { status: 'rejected', message: 'The post is filled.' };
  await dataOf(club.patch(path, rejection));
  await dataOf(club.patch(path, { status: 'shortlisted' }));
  await dataOf(club.patch(path, rejection));

  expect((await getEventKinds(path)).slice(-2)).toEqual(['rejected', 'replied']);
});

describe('a decision on many applicants', () => {
  let ids;
  beforeEach(async () => {
    ids = [
      (await submitApplication(candidate, opening)).id,
      (await submitApplication(otherCandidate, opening)).id,
    ];
  });
  const rejectApplicants = (input, user = club) =>
    user.patch(`/openings/${opening.id}/applications`, { ids, status: 'rejected', ...input });

  test('sends its message to each of them', async () => {
    await rejectApplicants({ message: 'The post is filled.' });
    for (const [index, user] of [candidate, otherCandidate].entries()) {
      expect((await user.get(`/applications/${ids[index]}`)).data.timeline).toMatchObject([
        { kind: 'submitted' },
        { kind: 'rejected' },
        { kind: 'replied', body: 'The post is filled.' },
      ]);
    }
  });

  test('skips one who has withdrawn', async () => {
    await candidate.patch(`/applications/${ids[0]}`, { status: 'withdrawn' });
    expect((await rejectApplicants()).data).toEqual({ updatedCount: 1, skippedCount: 1 });
    expect(await getStatus(`/applications/${ids[0]}`)).toBe('withdrawn');
  });

  test("cannot reach a member's own application to another page", async () => {
    const { id } = await submitApplication(member, await outsider.publish());
    const response = await rejectApplicants({ ids: [id], status: 'offered' }, member);
    expect(response.data).toEqual({ updatedCount: 0, skippedCount: 1 });
  });

  test('is refused to a non-member', async () => {
    expect((await rejectApplicants({}, candidate)).status).toBe(403);
  });
});

describe('a reply', () => {
  const sendReply = (user, path) =>
    user.post(`${path}/replies`, { body: 'Can you visit?', clientId: path });

  test('is sent as the page while the member has a personal profile active', async () => {
    const { data } = await sendReply(member, await createApplication());
    const messages = await dataOf(candidate.get(`/conversations/${data.conversationId}/messages`));
    expect(messages[0]).toMatchObject({ body: 'Can you visit?', senderId: club.id });
  });

  test('is stored once when it is retried', async () => {
    const path = await createApplication();
    const [first, second] = [await sendReply(club, path), await sendReply(club, path)];
    expect(second.data.id).toBe(first.data.id);
    expect(await getEventKinds(path)).toEqual(['submitted', 'replied']);
  });

  test('cannot be sent by the candidate', async () => {
    expect((await sendReply(candidate, await createApplication())).status).toBe(403);
  });
});
