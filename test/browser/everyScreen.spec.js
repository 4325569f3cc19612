import axe from 'axe-core';
import { navigateInApp, trackLoading } from './accessibility/navigation.js';
import {
  doubleTextSize,
  findClippedTexts,
  findSmallTargets,
  getTexts,
  restoreTextSize,
} from './accessibility/pageProbes.js';
import { getSpanishText, getUserTexts, isUntranslated } from './accessibility/spanish.js';
import { getDialog, openWithSession } from '../support/app.js';
import { test as base, DESK, expect } from '../support/browser.js';
import { getScreenUrl, SCREENS } from '../support/screens.js';
import { startSeededWorld } from '../support/seededWorld.js';

const SMALL_PHONE = { width: 320, height: 640 };
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** The screens that have more than a sidebar added in the wide layout, by login. */
const WIDE_URLS = {
  player: ['/feed', '/openings?selected=opening:{opening}', '/inbox?selected={conversation}'],
  club: [
    '/people?selected=profile:{player}',
    '/openings/{opening}/applicants',
    '/openings/{opening}/edit',
    '/youth',
  ],
};

/** The translation keys of the buttons that open a sheet or a dialog, by `login url`. */
const SHEET_BUTTONS = {
  'player /openings': [
    'finding:filters',
    'finding:sortedBy',
    'finding:levelGuide',
    'finding:save.chip',
  ],
  'player /me': ['account:switcher.open'],
  'player /actors/{player}/analytics': ['analytics:byDay'],
  'player /openings/{opening}': ['applications:apply.as', 'common:moreActions'],
  'player /profiles/{player}/edit': ['profile:entry.add'],
  'player /profiles/{player}/privacy': ['privacy:hide.add'],
  'player /settings': ['account:language'],
  'club /applications/{receivedApplication}': ['applications:reply.action'],
  'club /openings/{opening}/edit': ['openings:preview'],
  'club /pages/{club}/members': ['members:invite'],
  'club /profiles/{player}': ['shortlists:add', 'shortlists:invite.action'],
  'guardian /my-youth': ['youth:guide.link'],
};

const DESK_VIEWS = [
  '',
  'page-requests',
  'identity-results',
  'reports',
  'contact-requests',
  'accounts?q=player',
  'pages?q=ribamar',
  'audit',
];

// Seeding is slow, so these tests share one world and run in one worker.
const test = base.extend({
  seededWorld: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const world = await startSeededWorld();
      await use({ ...world, userTexts: await getUserTexts(world.ctx) });
      await world.close();
    },
    { scope: 'worker' },
  ],
  world: ({ seededWorld }, use) => use(seededWorld),
});
test.describe.configure({ mode: 'default', timeout: 300_000 });
test.use({ viewport: SMALL_PHONE });

async function findAxeViolations(root) {
  const { violations } = await root.evaluate(async (element, runOnly) => {
    const context = element === document.body ? document : element;
    const { violations } = await window.axe.run(context, { runOnly, resultTypes: ['violations'] });
    return { violations };
  }, WCAG_TAGS);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

async function findFaults(root, userTexts) {
  const texts = await root.evaluate(getTexts);
  return {
    untranslatedTexts: texts.filter((text) => isUntranslated(text, userTexts)),
    axeViolations: await findAxeViolations(root),
    clippedTexts: await root.evaluate(findClippedTexts),
    smallTargets: await root.evaluate(findSmallTargets),
  };
}

/** Soft assertions, so that one run lists the faults of every screen. */
async function checkView(root, name, { userTexts }) {
  const faults = await findFaults(root, userTexts);
  for (const [kind, values] of Object.entries(faults)) {
    expect.soft(values, `${kind} of ${name}`).toEqual([]);
  }
}

async function checkLargeText(root, name) {
  await root.evaluate(doubleTextSize);
  const clippedTexts = await root.evaluate(findClippedTexts);
  await root.evaluate(restoreTextSize);
  expect.soft(clippedTexts, `clippedTexts of ${name} at 200%`).toEqual([]);
}

async function chooseSpanish(page) {
  await page.getByRole('button', { name: 'English' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
}

/** Settings needs a profile. Without one, the language is chosen before signing in. */
async function signInWithSpanish(page, session) {
  if (session?.account.actors.length > 0) {
    await openWithSession(page, session, '/settings');
    await chooseSpanish(page);
  } else {
    await page.goto('/welcome');
    await chooseSpanish(page);
    if (session) await openWithSession(page, session, '/');
  }
}

test.describe('Acceptance check 11: Language', () => {
  for (const login of new Set(SCREENS.map((screen) => screen.login))) {
    test(`every screen of the ${login ?? 'visitor'} is Spanish and accessible after a restart`, async ({
      world,
      page,
    }) => {
      const waitUntilLoaded = trackLoading(page);
      await signInWithSpanish(page, world.sessions[login]);
      await waitUntilLoaded();
      await page.reload();
      await waitUntilLoaded();
      await page.evaluate(axe.source);

      async function checkScreen(url) {
        await navigateInApp(page, getScreenUrl({ url }, world.ids));
        await waitUntilLoaded();
        await checkView(page.locator('body'), url, world);
      }

      async function checkSheet(buttonKey) {
        const button = page.getByRole('button', { name: getSpanishText(buttonKey) }).first();
        await button.press('Enter');
        await getDialog(page).waitFor();
        await waitUntilLoaded();
        await checkView(getDialog(page), `the sheet of ${buttonKey}`, world);
        await page.keyboard.press('Escape');
        await expect(button).toBeFocused();
      }

      for (const { url } of SCREENS.filter((screen) => screen.login === login)) {
        await checkScreen(url);
        await checkLargeText(page.locator('body'), url);
        for (const buttonKey of SHEET_BUTTONS[`${login} ${url}`] ?? []) await checkSheet(buttonKey);
      }
      await page.setViewportSize(DESK);
      for (const url of WIDE_URLS[login] ?? []) await checkScreen(url);
    });
  }

  test('every view of the moderators’ desk is Spanish and accessible', async ({
    world,
    newDevice,
  }) => {
    const page = await newDevice({ locale: 'es-ES' });
    const waitUntilLoaded = trackLoading(page);
    await page.addInitScript(
      (session) => localStorage.setItem('levelpitch.desk.session', JSON.stringify(session)),
      world.sessions.moderator,
    );
    await page.goto('/admin/');
    await waitUntilLoaded();
    await page.evaluate(axe.source);

    for (const view of DESK_VIEWS) {
      await navigateInApp(page, `/admin/${view}`);
      await waitUntilLoaded();
      await checkView(page.locator('body'), `/admin/${view}`, world);
    }
  });
});

test('the checks of a screen detect each kind of fault', async ({ page }) => {
  const rawTexts = ['Sign in', 'chat:send', 'semi_pro', '2027-01-08', '2 days ago'];
  await page.setContent(`
    <html lang="es"><title>Inicio</title>
    ${rawTexts.map((text) => `<p>${text}</p>`).join('')}
    <p style="width: 10px; overflow: hidden">Vacantes</p>
    <button aria-label="Close" style="width: 30px; height: 30px"></button>
    <img src="data:," width="50" height="50">`);
  await page.evaluate(axe.source);

  expect(await findFaults(page.locator('body'), [])).toEqual({
    untranslatedTexts: [...rawTexts, 'Close'],
    axeViolations: [expect.stringContaining('image-alt')],
    clippedTexts: ['Vacantes'],
    smallTargets: ['Close: 30x30'],
  });
});
