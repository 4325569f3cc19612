import { expect, test } from '@jest/globals';
import { getProfileInput } from '@levelpitch/domain/inputs/profile.js';
import { GUARDIAN_PROFILE, isGuardianProfile } from '@levelpitch/domain/youth.js';

const parseProfile = (values) =>
  getProfileInput(new Date()).parse({ alias: 'Touchline', country: 'ES', ...values });

test('onboarding for a young player makes a guardian profile', () => {
  expect(isGuardianProfile(parseProfile(GUARDIAN_PROFILE))).toBe(true);
});

test('an unsearchable professional with the same role is no guardian', () => {
  const { category, role } = GUARDIAN_PROFILE;
  expect(isGuardianProfile(parseProfile({ category, role, searchable: false }))).toBe(false);
});
