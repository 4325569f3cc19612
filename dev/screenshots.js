// Writes the README's pictures to docs/images/. `npm run dev` must be running.
import { fileURLToPath } from 'node:url';
import colors from '@levelpitch/frontend/constants/colors.json' with { type: 'json' };
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { getButton, openTab, signInWithForm } from '../test/support/app.js';
import { LAUNCH_OPTIONS } from '../test/support/chromium.js';
import { LOGINS, PASSWORD } from './logins.js';
import { readOptions } from './options.js';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const DESKTOP_VIEWPORT = { width: 1440, height: 820 };
const GAP_PIXELS = 16;
const RENDER_DELAY_MS = 2000;

const { ports } = readOptions([], process.env);
const browser = await chromium.launch(LAUNCH_OPTIONS);

async function openSignedIn({ email }, path, viewport) {
  const page = await browser.newPage({ baseURL: `http://localhost:${ports.app}`, viewport });
  await signInWithForm(page, { email, password: PASSWORD }, path);
  return page;
}

async function takeScreenshot(page) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot();
}

const saveImage = (image, name) =>
  image
    .webp({ quality: 90 })
    .toFile(fileURLToPath(new URL(`../docs/images/${name}.webp`, import.meta.url)));

async function savePhoneImage() {
  const page = await openSignedIn(LOGINS.player, '/feed', PHONE_VIEWPORT);
  const feed = await takeScreenshot(page);
  await openTab(page, 'Openings');
  const openings = await takeScreenshot(page);
  await getButton(page, /^Filters/).click();
  const filters = await takeScreenshot(page);
  await getButton(page, 'Close').click();
  await page.getByRole('link', { name: 'First-team left-back' }).first().click();
  const opening = await takeScreenshot(page);

  const screenshots = [openings, filters, opening, feed];
  const join = { across: screenshots.length, shim: GAP_PIXELS, background: colors.line };
  await saveImage(sharp(screenshots, { join }), 'phone');
}

async function saveDesktopImage() {
  const path = '/people?level=semi_pro&position=LB&country=ES';
  const page = await openSignedIn(LOGINS.club, path, DESKTOP_VIEWPORT);
  await page.getByRole('link', { name: 'Overlap 3' }).first().click();
  await saveImage(sharp(await takeScreenshot(page)), 'desktop');
}

await savePhoneImage();
await saveDesktopImage();
await browser.close();
