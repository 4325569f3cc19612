import { storePhoto } from '@levelpitch/backend/src/services/media/photos.js';
import { createPage } from '@levelpitch/backend/src/services/pages/editing.js';
import { LOGINS } from '../../logins.js';
import { renderCrest } from '../invent/crest.js';
import { inventPage } from '../invent/page.js';
import { COUNTRIES } from '../invent/places.js';
import { inLanes } from '../stage.js';

const club = (name, country, level) => ({ type: 'club', name, country, level });
const scout = (name, country) => ({ type: 'scout', name, country });
const agency = (name, country) => ({ type: 'agency', name, country });

const PAGES = [
  {
    ...club('Atlético Ribamar', 'ES', 'semi_pro'),
    email: LOGINS.club.email,
    city: 'Vigo',
    verified: true,
    crest: false,
  },
  { ...agency('Far Post Talent', 'GB-ENG'), email: LOGINS.agency.email, verified: false },
  { ...club('Vale Douro SC', 'PT', 'pro'), city: 'Porto', verified: true },
  { ...club('Nordhavn BK', 'DK', 'pro'), city: 'København', verified: true },
  { ...club('CD Valdeolmar', 'ES', 'semi_pro'), verified: true },
  { ...club('Harrowmere Town', 'GB-ENG', 'pro'), verified: true },
  ...COUNTRIES.flatMap(({ code, clubs }) =>
    Object.entries(clubs).map(([name, level]) => club(name, code, level)),
  ),
  { ...scout('Ojeo Atlántico', 'ES'), verified: true },
  scout('Cold Tuesday Scouting', 'GB-ENG'),
  scout('Nordlys Talentspejder', 'DK'),
  scout('Olheiros da Várzea Alta', 'BR'),
  agency('Tres Palos Representación', 'ES'),
  { ...agency('Linha de Fundo Gestão', 'PT'), verified: true },
  { ...agency('Petit Pont Conseil', 'FR'), verified: true },
  { ...agency('Golden Ticket Trials', 'GB-ENG'), verified: false },
];

/** Those marked `verified` get their badge once there is a moderator to give it. */
export async function seedPages(world) {
  const plans = PAGES.map((page, index) =>
    inventPage(world, { email: `page${index}@levelpitch.test`, ...page }),
  );

  const pages = await inLanes(plans, ({ page, crest, verified, ...admin }) =>
    world.createActor(admin, async (ctx, viewer) => {
      const photo = crest ? await storePhoto(ctx, viewer, await renderCrest(crest)) : null;
      const made = await createPage(ctx, viewer, { ...page, photoUrl: photo?.url });
      return { ...made, verified };
    }),
  );
  return { pages, pageNamed: (name) => pages.find((page) => page.name === name) };
}
