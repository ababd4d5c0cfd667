import { test } from '@playwright/test';
import { getVisibleText, goOffline, isApiUrl, pressButton, signIn } from '../support/phone';
import { captureScreen, openDemo } from './capture';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Phone number or e-mail').waitFor();
  await captureScreen(page, 'sign-in-empty');

  await signIn(page, `user${Date.now() % 1000}@example.com`, 'incorrect');
  await getVisibleText(page, /don't match/).waitFor();
  await captureScreen(page, 'sign-in-rejected');

  await goOffline(page);
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-failed');
});

test('sign-in after the session expired', async ({ page }) => {
  await page.route(isApiUrl, (route) => route.fulfill({ status: 401, json: {} }));
  await openDemo(page, 'engineer');
  await getVisibleText(page, 'Your session has ended').waitFor();
  await captureScreen(page, 'sign-in-expired');
});

test('profile', async ({ page }) => {
  await openDemo(page, 'engineer', 'profile');
  await captureScreen(page, 'profile');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile-sign-out');
});

test('change password', async ({ page }) => {
  await openDemo(page, 'engineer', 'profile/password');
  await page.getByLabel('New password', { exact: true }).fill('short');
  await pressButton(page, 'Save password');
  await captureScreen(page, 'password-invalid');

  await pressButton(page, 'Go back');
  await captureScreen(page, 'password-discard');
});
