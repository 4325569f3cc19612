/** Most ready first. */
export const READINESS = ['open', 'available_soon', 'not_looking'];

export const GAMES = ['men', 'women', 'both'];
export const FEET = ['left', 'right', 'both'];

export const ADULT_AGE = 18;

const OLDEST_IN_BAND = { '18_21': 21, '22_25': 25, '26_29': 29, '30_33': 33, '34_plus': Infinity };

export const AGE_BANDS = Object.keys(OLDEST_IN_BAND);

/** Football counts age by the year of birth, so everyone moves up on 1 January. */
export function ageBandOf(birthYear, now) {
  const age = now.getUTCFullYear() - birthYear;
  return AGE_BANDS.find((band) => age <= OLDEST_IN_BAND[band]);
}
