import { getFocusState } from './pageProbes.js';

const MAX_TAB_COUNT = 100;
const SPACE_ACTIVATED_ROLES = ['checkbox', 'radio', 'switch'];

/** Presses Tab until the control has the focus. Throws if the focus is invisible on the way. */
export async function tabToControl(page, role, name) {
  const control = page.getByRole(role, { name, exact: true });
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    const { isTarget, isVisible, description } = await control.evaluate(getFocusState);
    if (tabCount > 0 && !isVisible) throw new Error(`The focus on ${description} is not visible.`);
    if (isTarget) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_COUNT} presses of Tab did not reach the ${role} "${name}".`);
}

export async function pressControl(page, role, name) {
  await tabToControl(page, role, name);
  await page.keyboard.press(SPACE_ACTIVATED_ROLES.includes(role) ? 'Space' : 'Enter');
}

export async function typeText(page, name, text) {
  await tabToControl(page, 'textbox', name);
  await page.keyboard.insertText(text);
}

export async function typeOption(page, name, label) {
  await tabToControl(page, 'combobox', name);
  await page.keyboard.type(label);
}
