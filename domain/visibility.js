import { ageBandOf } from './vocabulary/people.js';

export const VISIBILITIES = ['public', 'unlocked', 'hidden'];

export const DEFAULT_FIELD_VISIBILITY = {
  realName: 'public',
  photo: 'public',
  bio: 'public',
  experience: 'public',
  highlights: 'public',
  licences: 'public',
  country: 'public',
  age: 'public',
  expectations: 'public',
  salary: 'unlocked',
};

export const HIDDEN_NAME_AND_PHOTO = { realName: 'hidden', photo: 'hidden' };

export const GUARDED_FIELDS = Object.keys(DEFAULT_FIELD_VISIBILITY);
export const IDENTIFYING_FIELDS = ['realName', 'photo', 'bio', 'experience', 'highlights'];

/** The fields that an applicant can share with the opening's page, unless they are `hidden`. */
export const SHAREABLE_FIELDS = ['bio', 'experience', 'highlights', 'licences'];

/** Whom a person can preview their profile as, least trusted first. */
export const AUDIENCES = ['anyone', 'verified_page', 'unlocking_page'];

/** A field's setting once anonymity is applied: what identifies is never public then. */
export function effectiveVisibility({ anonymous, fieldVisibility }, field) {
  const setting = fieldVisibility[field];
  const capped = anonymous && setting === 'public' && IDENTIFYING_FIELDS.includes(field);
  return capped ? 'unlocked' : setting;
}

function maySee(profile, audience, field) {
  const visibility = effectiveVisibility(profile, field);
  switch (audience) {
    case 'owner':
      return true;
    case 'unlocking_page':
      return visibility === 'public' || visibility === 'unlocked';
    case 'verified_page':
      return visibility === 'public';
    default:
      return visibility === 'public' && !profile.anonymous;
  }
}

/**
 * The one way from a stored profile to what an audience may see. It names every value that it
 * lets out, so a new column stays private until it is added here. A withheld value looks exactly
 * like one that was never filled in. `sharedFields` are shown too, unless they are `hidden`.
 */
export function getVisibleProfile(profile, audience, { now, mediaUrl }, sharedFields = []) {
  const isShared = (field) =>
    sharedFields.includes(field) && profile.fieldVisibility[field] !== 'hidden';
  const getIfVisible = (field, value, blank = null) =>
    maySee(profile, audience, field) || isShared(field) ? value : blank;
  const isLocked = (field) =>
    effectiveVisibility(profile, field) === 'unlocked' && !isShared(field);
  const { expectations } = profile;
  const realName = getIfVisible('realName', profile.realName);
  const photoId = getIfVisible('photo', profile.photoId);
  const birthYear = getIfVisible('age', profile.birthYear);

  return {
    id: profile.id,
    kind: 'profile',
    name: realName ?? profile.alias,
    alias: profile.alias,
    category: profile.category,
    role: profile.role,
    positions: profile.positions,
    level: profile.level,
    readiness: profile.readiness,
    game: profile.game,
    foot: profile.foot,
    anonymous: profile.anonymous,
    verified: profile.verified,
    confirmed: profile.confirmed,
    realName,
    photoUrl: photoId && mediaUrl(photoId),
    bio: getIfVisible('bio', profile.bio),
    experience: getIfVisible('experience', profile.experience, []).map(
      ({ title, organization, level, fromDate, toDate }) => ({
        title,
        organization,
        level,
        fromDate,
        toDate,
      }),
    ),
    highlights: getIfVisible('highlights', profile.highlights, []),
    licences: getIfVisible('licences', profile.licences, []),
    country: getIfVisible('country', profile.country),
    area: getIfVisible('country', profile.area),
    ageBand: birthYear && ageBandOf(birthYear, now()),
    expectations: {
      regions: getIfVisible('expectations', expectations.regions, []),
      contractTypes: getIfVisible('expectations', expectations.contractTypes, []),
      salaryMin: getIfVisible('salary', expectations.salaryMin),
      currency: getIfVisible('salary', expectations.currency),
    },
    unlocked: audience === 'unlocking_page',
    lockedFields: audience === 'verified_page' ? GUARDED_FIELDS.filter(isLocked) : [],
  };
}

/** All that search, counts, order, alerts and a club's fit may read, whoever is looking. */
export const publicValues = (profile, now) =>
  getVisibleProfile(profile, 'verified_page', { now, mediaUrl: () => null });
