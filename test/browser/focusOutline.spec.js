import { expect, test } from '../support/browser.js';

test('a focused text input has an outline on its container only', async ({ page }) => {
  await page.goto('/welcome');
  const input = page.getByRole('textbox', { name: 'E-mail' });
  await input.click();
  await expect(input.locator('..')).toHaveCSS('outline-style', 'solid');
  await expect(input).toHaveCSS('outline-width', '0px');
});
