const CHECKS = {
  photo: (profile) => profile.photoUrl,
  alias: (profile) => profile.alias,
  role: (profile) => profile.category && profile.role,
  position: (profile) => profile.positions.length,
  level: (profile) => profile.level,
  readiness: (profile) => profile.readiness,
  expectations: ({ expectations: { salaryMin, regions, contractTypes } }) =>
    salaryMin || regions.length || contractTypes.length,
  experience: (profile) => profile.experience.length,
  highlight: (profile) => profile.highlights.length,
  email: (_profile, account) => account.emailVerified,
};

/** How complete a profile is, from its owner's view of it, and which checks are still missing. */
export function completionOf(profile, account) {
  const names = Object.keys(CHECKS);
  const missing = names.filter((name) => !CHECKS[name](profile, account));
  return { percent: (100 * (names.length - missing.length)) / names.length, missing };
}
