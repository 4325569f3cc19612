import { drawCrest } from './crest.js';
import { countryOf, websiteOf } from './places.js';

const ABOUT = {
  club: [
    'We are owned by our members and run men’s, women’s and youth teams.',
    'We play on the front foot and give young players their debut early.',
    'Our training ground has two grass pitches, an all-weather one and a small gym.',
    'We pay on time, keep our word and let people move up when the chance comes.',
    'On a good Saturday, half the neighbourhood is behind the goal.',
  ],
  scout: [
    'We report on lower-league and under-23 football for clubs in five countries.',
    'Every recommendation is seen live at least three times.',
    'Clubs pay for our work; players never do.',
  ],
  agency: [
    'We represent a short list of players and coaches, and know each of their families.',
    'We specialise in first moves abroad, from the contract to the flat.',
    'We are paid only when a contract is signed.',
  ],
};

/** Fills in a page of which the type, name, country and level are given. */
export function inventPage({ chance }, { email, verified, crest, ...page }) {
  const country = countryOf(page.country);
  const city = page.city ?? chance.one(country.areas);
  const isClub = page.type === 'club';
  const founded = isClub ? chance.whole(1898, 1987) : chance.whole(2004, 2021);

  return {
    email,
    age: chance.between(185, 260),
    checkedName: chance.name(country),
    verified: verified ?? chance.odds(isClub ? 0.87 : 0.6),
    crest: (crest ?? (isClub && chance.odds(0.55))) && drawCrest(chance),
    page: {
      city,
      about: [`Founded in ${city} in ${founded}.`, ...chance.some(ABOUT[page.type], 2)].join(' '),
      website: websiteOf(page.name),
      ...page,
    },
  };
}
