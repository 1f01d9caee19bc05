import { expect } from '@playwright/test';

/** Screens lower in the stack stay in the DOM, so text and label locators filter on visibility. */
export const getText = (page, text) => page.getByText(text).filter({ visible: true });

export const getField = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** A string `name` must match exactly. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

export async function selectOption(page, fieldLabel, optionName) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await page.getByRole('radio', { name: optionName }).click();
}

export async function requestSignInCode(page, email) {
  await fillFields(page, { 'Work e-mail': email });
  await pressButton(page, 'Send me a code');
}

/** Signs in from the sign-in screen with the code that `server` sent over SMTP. */
export async function signIn(page, server, email) {
  await requestSignInCode(page, email);
  const codeField = getField(page, 'Sign-in code');
  await codeField.waitFor();
  const message = server.sentMail.findLast(
    ({ to, subject }) => to === email && subject.includes('sign-in code'),
  );
  await codeField.fill(/\d{8}/.exec(message.text)[0]);
  await codeField.waitFor({ state: 'detached' });
  await page.getByRole('heading', { level: 1 }).waitFor();
}

/** Opens a screen from the side bar. The link's name may end with a count. */
export const openSection = (page, title) =>
  pressButton(page.getByRole('navigation'), new RegExp(`^${title}( ?\\d+\\+?)?$`));

/** Not by role: a sheet that is still fading in has no dialog role yet. */
export const getSheets = (page) => page.locator('[aria-modal=true]');

export async function submitSheet(page, buttonName = 'Save') {
  await pressButton(page.getByRole('dialog'), buttonName);
  await expect(getSheets(page)).toHaveCount(0);
}

/** Navigates as the Back button does, which is quicker than loading the page again. */
export async function openPath(page, path) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/${path}`);
}
