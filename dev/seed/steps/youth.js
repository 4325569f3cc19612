import { sendMessage } from '@levelpitch/backend/src/services/chat/sending.js';
import {
  acceptMemberInvitation,
  inviteMember,
} from '@levelpitch/backend/src/services/members/invitations.js';
import { createProfile } from '@levelpitch/backend/src/services/profiles/editing.js';
import { answerContactRequest } from '@levelpitch/backend/src/services/youth/answering.js';
import { createYouth } from '@levelpitch/backend/src/services/youth/editing.js';
import {
  reviewContactRequest,
  stopContactRequest,
} from '@levelpitch/backend/src/services/youth/moderation.js';
import { requestContact } from '@levelpitch/backend/src/services/youth/requesting.js';
import {
  NEIGHBOURING_POSITIONS,
  PITCH_POSITIONS,
} from '@levelpitch/domain/vocabulary/positions.js';
import { GUARDIAN_PROFILE } from '@levelpitch/domain/youth.js';
import { LOGINS } from '../../logins.js';
import { inLanes } from '../stage.js';

const ACADEMIES = [
  { club: 'CD Valdeolmar', manager: 'Uxío Barreiro', email: LOGINS.academy.email, playerCount: 28 },
  { club: 'Vale Douro SC', manager: 'Inês Carvalhal', playerCount: 18 },
  { club: 'Harrowmere Town', manager: 'Owen Prescott', playerCount: 14 },
  { club: 'Nordhavn BK', manager: 'Signe Holmgaard', playerCount: 10 },
];

const MESSAGES = {
  trainingDay:
    'We hold an open training day next month and would like to invite this player. It is free, parents stay throughout, and our safeguarding officer will be there.',
  watch: 'May our scout watch a match this spring? We would speak only with you.',
  agency: 'We advise families on academy offers, and would be glad to introduce ourselves.',
  improper: 'Send us the player’s phone number and we will arrange a trial abroad ourselves.',
};

/** Height and sprint time are drawn around typical values for the player's age. */
function inventPlayer({ chance, year }, country) {
  const age = chance.whole(11, 17);
  const game = chance.key({ men: 2, women: 1 });
  const growthYears = Math.min(age, game === 'men' ? 16.5 : 14.5) - 11;
  const position = chance.one(PITCH_POSITIONS);
  return {
    birthYear: year - age,
    positions: [position, ...chance.some(NEIGHBOURING_POSITIONS[position], 0, 1)],
    level: chance.key({ amateur: 5, semi_pro: 4, pro: 2, elite: 1 }),
    game,
    country,
    metrics: {
      heightCm: 145 + 6 * growthYears + chance.whole(-8, 8),
      dominantFoot: position.startsWith('L') ? 'left' : chance.key({ right: 8, left: 1, both: 1 }),
      sprint30mSec: 5.2 - 0.18 * growthYears + chance.between(-0.2, 0.2),
    },
  };
}

async function createAcademy(world, { page, manager, email, players }) {
  const profile = {
    category: 'academy_youth',
    role: 'academy_manager',
    alias: manager,
    realName: manager,
    level: page.level,
    country: page.country,
    searchable: false,
    anonymous: false,
  };
  const representative = await world.createActor(
    { email, age: 9, checkedName: manager },
    (ctx, viewer) => createProfile(ctx, viewer, profile),
  );
  const { viewer } = representative;
  const invitation = await inviteMember(world.at(9), page.viewer, page.id, { email });
  await acceptMemberInvitation(world.at(9), viewer, invitation.id);

  const youthProfiles = [];
  for (const [index, player] of players.entries()) {
    const ctx = world.at(8 - index / players.length);
    youthProfiles.push(
      await createYouth(ctx, viewer, { ...player, relation: 'academy', consent: true }),
    );
  }
  return { ...representative, youthProfiles };
}

async function createGuardian(world) {
  const account = { email: LOGINS.guardian.email, age: 8, checkedName: 'Sabela Outeiro' };
  const profile = { ...GUARDIAN_PROFILE, alias: 'Touchline Parent', country: 'ES' };
  const guardian = await world.createActor(account, (ctx, viewer) =>
    createProfile(ctx, viewer, profile),
  );

  const youthProfiles = [];
  for (const age of [6.9, 6.8]) {
    const input = { ...inventPlayer(world, 'ES'), relation: 'guardian', consent: true };
    youthProfiles.push(await createYouth(world.at(age), guardian.viewer, input));
  }
  return { ...guardian, youthProfiles };
}

async function seedRequests({ at, logins, pageNamed }, { viewer, youthProfiles }) {
  const [firstPlayer, secondPlayer] = youthProfiles;
  const { club, moderator } = logins;
  const sendRequest = (age, page, player, message) =>
    requestContact(at(age), page.viewer, player.id, { message });

  const stopped = await sendRequest(
    6,
    pageNamed('Petit Pont Conseil'),
    secondPlayer,
    MESSAGES.improper,
  );
  await stopContactRequest(at(5.9), moderator.viewer, stopped.id, {
    note: 'Never ask for a child’s contact details.',
  });

  const accepted = await sendRequest(4, club, firstPlayer, MESSAGES.trainingDay);
  await reviewContactRequest(at(3.9), moderator.viewer, accepted.id);
  const { conversationId } = await answerContactRequest(at(3.5), viewer, accepted.id, {
    status: 'accepted',
  });
  const body = 'Thank you for the invitation. Which date is it, and who runs the session?';
  await sendMessage(at(3.4), viewer, { conversationId, body, clientId: accepted.id });

  await sendRequest(1.2, pageNamed('Linha de Fundo Gestão'), firstPlayer, MESSAGES.agency);
  await sendRequest(0.2, pageNamed('Ojeo Atlántico'), secondPlayer, MESSAGES.watch);
}

export async function seedYouth(world) {
  const plans = ACADEMIES.map(({ club, playerCount, ...academy }, index) => {
    const page = world.pageNamed(club);
    const players = Array.from({ length: playerCount }, () => inventPlayer(world, page.country));
    return { email: `academy${index}@levelpitch.test`, ...academy, page, players };
  });
  const [academy] = await inLanes(plans, (plan) => createAcademy(world, plan));
  const guardian = await createGuardian(world);

  for (const representative of [academy, guardian]) await seedRequests(world, representative);
  return { logins: { ...world.logins, academy, guardian } };
}
