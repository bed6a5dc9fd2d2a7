/** The steps of signing in through the app's screens. */
import { expect } from '@playwright/test';

export async function openMore(page) {
  await page.getByRole('tab', { name: 'More' }).click();
}

export async function openSignIn(page) {
  await openMore(page);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Ends on the code screen, and returns the code that was emailed. */
export async function requestCode(page, inbox) {
  await openSignIn(page);
  await page.getByLabel('Email address').fill(inbox.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  return inbox.readCode();
}

/** Ends on More, or on the merge offer if the guest has data. */
export async function signIn(page, inbox) {
  const code = await requestCode(page, inbox);
  await page.getByLabel('Sign-in code').fill(code);
  await expect(
    page
      .getByRole('heading', { name: inbox.email })
      .or(page.getByRole('button', { name: 'Add to my account' })),
  ).toBeVisible();
}

export async function openPreparedBy(page) {
  await openMore(page);
  await page.getByRole('button', { name: 'Prepared by' }).click();
}

/** Ends on More. */
export async function savePreparedBy(page, name) {
  await openPreparedBy(page);
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name })).toBeVisible();
}
