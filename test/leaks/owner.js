import { mediaIdIn } from '@levelpitch/backend/src/services/media/links.js';
import { GUARDED_FIELDS } from '@levelpitch/domain/visibility.js';
import { dataOf } from '../support/client.js';
import { photo } from '../support/photos.js';
import { CLUB_MEMBERS, PROFILE_VIEWERS, VERIFIED_PAGES } from './viewers.js';

const OWNER_ONLY = ['owner'];
const UNLOCKED = ['owner', 'unlockingPage'];

const setEveryField = (visibility) =>
  Object.fromEntries(GUARDED_FIELDS.map((field) => [field, visibility]));

/**
 * The owner's profiles. `identityVisibleTo` covers the five identifying fields, `salaryVisibleTo`
 * the salary and `detailsVisibleTo` the rest. No other fixture may use their `country`, `region`,
 * `licence` or age band, because those values are markers.
 */
const PROFILE_DEFINITIONS = {
  anonymous: {
    settings: { category: 'player', role: 'player' },
    values: { country: 'IS', region: 'FJ', salaryMin: 987_651, age: 27, ageBand: '26_29' },
    identityVisibleTo: UNLOCKED,
    salaryVisibleTo: UNLOCKED,
    detailsVisibleTo: ['owner', ...VERIFIED_PAGES],
  },
  unlockedOnly: {
    settings: {
      category: 'coaching',
      role: 'head_coach',
      anonymous: false,
      fieldVisibility: setEveryField('unlocked'),
    },
    values: { country: 'MT', region: 'TO', salaryMin: 987_652, licence: 'ofc_a' },
    identityVisibleTo: UNLOCKED,
    salaryVisibleTo: UNLOCKED,
    detailsVisibleTo: UNLOCKED,
  },
  hiddenFields: {
    settings: {
      category: 'player',
      role: 'player',
      anonymous: false,
      fieldVisibility: setEveryField('hidden'),
    },
    values: { country: 'LU', region: 'WS', salaryMin: 987_653, age: 40, ageBand: '34_plus' },
    identityVisibleTo: OWNER_ONLY,
    salaryVisibleTo: OWNER_ONLY,
    detailsVisibleTo: OWNER_ONLY,
  },
};

async function createMarkedProfile(owner, markers, name, realName) {
  const { settings, values, identityVisibleTo, salaryVisibleTo, detailsVisibleTo } =
    PROFILE_DEFINITIONS[name];
  const createText = (field, visibleTo) => markers.createText(`${name}.${field}`, visibleTo);
  function markProperty(field, value, visibleTo) {
    markers.addValue(`${name}.${field}`, `"${field}":${JSON.stringify(value)}`, visibleTo);
    return value;
  }

  const { url: photoUrl } = await dataOf(owner.upload(await photo()));
  markers.addValue(`${name}.photo`, mediaIdIn(photoUrl), identityVisibleTo);
  const input = {
    ...settings,
    level: 'semi_pro',
    readiness: 'open',
    alias: createText('alias', PROFILE_VIEWERS),
    realName,
    photoUrl,
    bio: createText('bio', identityVisibleTo),
    highlights: [
      {
        title: createText('highlightTitle', identityVisibleTo),
        url: `https://example.test/${createText('highlightUrl', identityVisibleTo)}`,
      },
    ],
    country: markProperty('country', values.country, detailsVisibleTo),
    area: createText('area', detailsVisibleTo),
    expectations: {
      regions: markProperty('regions', [values.region], detailsVisibleTo),
      salaryMin: markProperty('salaryMin', values.salaryMin, salaryVisibleTo),
      currency: 'EUR',
    },
  };
  if (values.licence) input.licences = markProperty('licences', [values.licence], detailsVisibleTo);
  if (values.age) {
    markProperty('ageBand', values.ageBand, detailsVisibleTo);
    const birthYear = new Date().getUTCFullYear() - values.age;
    input.birthYear = markProperty('birthYear', birthYear, OWNER_ONLY);
  }

  const { id } = await dataOf(owner.post('/profiles', input));
  markers.addValue(`${name}.id`, id, PROFILE_VIEWERS);
  const experience = {
    title: createText('experienceTitle', identityVisibleTo),
    organization: createText('experienceOrganization', identityVisibleTo),
    level: 'semi_pro',
    fromDate: '2020-07-01',
  };
  return dataOf(owner.post(`/profiles/${id}/experience`, experience));
}

/** The account whose data is private, with its verified profiles. It acts as `profiles.anonymous`. */
export async function createOwner(world, markers) {
  const realNames = {};
  for (const [name, { identityVisibleTo }] of Object.entries(PROFILE_DEFINITIONS)) {
    realNames[name] = markers.createText(`${name}.realName`, identityVisibleTo);
  }
  const middleName = markers.createText('account.checkedName', OWNER_ONLY);
  const account = await world.account({
    checkedName: [middleName, ...Object.values(realNames)].join(' '),
  });
  markers.addValue('account.id', account.accountId, ['owner', 'moderator']);
  markers.addValue('account.email', account.email, ['owner', 'moderator']);

  const profiles = {};
  for (const name of Object.keys(PROFILE_DEFINITIONS)) {
    profiles[name] = await createMarkedProfile(account, markers, name, realNames[name]);
  }

  // It applies to the club, and is reachable in no other way.
  const reachedBy = ['owner', ...CLUB_MEMBERS];
  const unsearchableProfile = await dataOf(
    account.post('/profiles', {
      category: 'player',
      role: 'futsal_player',
      country: 'ES',
      alias: markers.createText('unsearchable.alias', reachedBy),
      searchable: false,
    }),
  );
  markers.addValue('unsearchable.id', unsearchableProfile.id, reachedBy);

  const ownerPage = await dataOf(
    account.post('/pages', { type: 'scout', name: 'Northern Scouting', country: 'ES' }),
  );
  const owner = { ...account, id: profiles.anonymous.id };
  return { owner, profiles, unsearchableProfile, ownerPage };
}
