import { finishCheck, startCheck } from '@levelpitch/backend/src/services/identity/checks.js';

const recentChecks = (year) => [
  {},
  {},
  { assurance: 'low' },
  {},
  // One person passes for two accounts, as an agent might for a client.
  { subject: 'agent', name: 'Ramiro Quintela Bouzas' },
  { subject: 'agent', name: 'Ramiro Quintela Bouzas' },
  { declined: true },
  { birthYear: year - 16 },
  {},
];

function answerFor({ config }, person, check) {
  const {
    subject = person.id,
    name = person.realName,
    birthYear = person.birthYear ?? 1990,
    assurance = config.identity.assuranceLevels[0],
    declined,
  } = check;
  const verifiedClaims = {
    verification: { assurance_level: assurance },
    claims: { name, birthdate: String(birthYear) },
  };
  return { subject, declined, verifiedClaims };
}

/** The last few days' identity checks, which wait for the moderator. */
export async function seedIdentityResults({ at, chance, crowd, year }) {
  const checks = recentChecks(year);
  const unchecked = crowd.filter(({ verified }) => !verified);

  for (const [turn, person] of chance.some(unchecked, checks.length).entries()) {
    const ctx = at(Math.min(person.age, chance.between(0.1, 3)));
    let callback;
    ctx.identity = {
      begin: async ({ state }) => (callback = new URLSearchParams({ state })),
      finish: async () => answerFor(ctx, person, checks[turn]),
    };
    await startCheck(ctx, person.viewer);
    await finishCheck(ctx, callback);
  }
}
