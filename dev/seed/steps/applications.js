import { submitApplication } from '@levelpitch/backend/src/services/applications/applying.js';
import {
  openApplication,
  setApplicationStatus,
} from '@levelpitch/backend/src/services/applications/status.js';
import { wouldWant } from '../invent/interest.js';
import { inLanes } from '../stage.js';

const OUTCOMES = {
  submitted: 30,
  viewed: 22,
  shortlisted: 18,
  rejected: 20,
  offered: 4,
  withdrawn: 6,
};

/** What a test login sees, in turn, so that every status shows. */
const EACH_OUTCOME = ['shortlisted', 'submitted', 'viewed', 'offered', 'rejected', 'withdrawn'];

// The test logins have not applied to the newest openings, so that whoever signs in can.
const FRESH_DAYS = 10;

const NOTES = [
  'My contract ends this season and I can visit any weekday. Happy to send references.',
  'I have followed the club for a while, and this is the step that I have been working towards.',
  'I live forty minutes away and could start within two weeks.',
  'Please keep this confidential: my club does not know that I am looking.',
  'The advert describes what I do now, with more room to grow. I would welcome a call.',
  'Ready to relocate. Could you tell me more about the training week?',
  null,
  null,
];

const STATUS_MESSAGES = {
  shortlisted: 'Thank you for applying. Could you come and see us next Tuesday at ten?',
  offered: 'We would like you to join us. When can we talk through the terms?',
};

function fromTheCrowd({ chance, crowd, logins }, opening) {
  const isLocal = ({ country }) => country === opening.country;
  const keen = crowd.filter((person) => person.age > opening.age / 2 && wouldWant(person, opening));
  const ofLogin = Object.values(logins).includes(opening.page);
  const abroad = keen.filter((person) => !isLocal(person));
  const applicants = [
    ...chance.some(keen.filter(isLocal), ofLogin ? 7 : chance.whole(0, 2)),
    ...chance.some(abroad, ofLogin ? 2 : chance.whole(0, 1)),
  ];
  return applicants.map((person, turn) => ({
    person,
    opening,
    status: ofLogin ? (EACH_OUTCOME[turn] ?? 'submitted') : chance.key(OUTCOMES),
  }));
}

const fromLogin = ({ openings }, person) =>
  openings
    .filter((opening) => opening.age > FRESH_DAYS && wouldWant(person, opening))
    .slice(0, EACH_OUTCOME.length)
    .map((opening, turn) => ({ person, opening, status: EACH_OUTCOME[turn] }));

async function seedApplication({ at }, { person, opening, status, age, note }) {
  const { id } = await submitApplication(at(age), person.viewer, opening.id, {
    profileId: person.id,
    note,
    shareDetails: Boolean(note),
  });
  if (status === 'submitted') return;
  await openApplication(at(age * 0.85), opening.page.viewer, id);
  if (status === 'viewed') return;
  const { viewer } = status === 'withdrawn' ? person : opening.page;
  await setApplicationStatus(at(age * 0.6), viewer, id, {
    status,
    message: STATUS_MESSAGES[status],
  });
}

export async function seedApplications(world) {
  const { chance, openings, logins } = world;
  const plans = [
    ...openings.flatMap((opening) => fromTheCrowd(world, opening)),
    ...[logins.player, logins.physio].flatMap((person) => fromLogin(world, person)),
  ].map((plan) => ({
    ...plan,
    age: Math.min(plan.person.age, plan.opening.age) * chance.between(0.35, 0.95),
    note: chance.one(NOTES),
  }));
  await inLanes(plans, (plan) => seedApplication(world, plan));
}
