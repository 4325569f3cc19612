import { decideReport } from '@levelpitch/backend/src/services/moderation/reportDecisions.js';
import { fileReport } from '@levelpitch/backend/src/services/moderation/reports.js';
import { createOpening } from '@levelpitch/backend/src/services/openings/editing.js';

const PAID_TRIAL = {
  title: 'Showcase trial in front of professional clubs',
  category: 'player',
  role: 'player',
  level: 'amateur',
  game: 'men',
  contractType: 'trial',
  description:
    'Two days of matches in front of scouts from top divisions. Contracts guaranteed for the best.\n\nPlaces are limited. Secure yours with a registration fee of €350.',
  status: 'open',
};

const DISMISSAL = { remove: false, suspend: false, note: 'An ordinary advert, posted once.' };

const about = (targetType, { id }, reason, details) => ({
  targetType,
  targetId: id,
  reason,
  details,
});

export async function seedReports({ at, chance, crowd, openings, pageNamed, logins }) {
  const shady = pageNamed('Golden Ticket Trials');
  const trial = await createOpening(at(18), shady.viewer, shady.id, {
    ...PAID_TRIAL,
    country: shady.country,
  });
  const regulars = crowd.filter(({ age, searchable }) => age > 20 && searchable);
  const named = regulars.find(({ anonymous, experience }) => !anonymous && experience.length > 0);
  const file = (age, report) => fileReport(at(age), chance.one(regulars).viewer, report);

  const { id } = await file(
    9,
    about(
      'opening',
      openings.find(({ age }) => age > 30),
      'spam',
    ),
  );
  await decideReport(at(8), logins.moderator.viewer, id, DISMISSAL);

  const waiting = [
    about('opening', trial, 'asked_for_money', 'They want €350 before they will name one club.'),
    about('opening', trial, 'asked_for_money', 'I was told to pay into a personal account.'),
    about('page', shady, 'impersonation', 'They say that they recruit for us. They do not.'),
    about('profile', named, 'false_information', 'I was at that club then, and we never met.'),
  ];
  for (const report of waiting) await file(chance.between(0.1, 3), report);
}
