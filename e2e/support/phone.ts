import { expect } from '@playwright/test';

/** The preview is served from localhost and the API from 127.0.0.1. */
export function isApiUrl(url) {
  return url.hostname === '127.0.0.1';
}

/** Opens the app at the link path `path`, signed in as `session`. */
export async function openApp(page, { token, user }, path = '') {
  await page.addInitScript(
    ({ token, user }) => {
      // Once per session, so that a reload keeps a sign-out or a later sign-in.
      if (sessionStorage.getItem(token)) return;
      sessionStorage.setItem(token, 'stored');
      localStorage.setItem('session.token', token);
      localStorage.setItem('session.user', JSON.stringify(user));
    },
    { token, user },
  );
  await page.goto(`/${path}`);
}

export async function signIn(page, identifier, password) {
  await page.getByLabel('Phone number or e-mail').fill(identifier);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in');
}

/** Cuts off the API. The preview's own files stay reachable, like an installed app's. */
export function goOffline(page) {
  return page.route(isApiUrl, (route) => route.abort('internetdisconnected'));
}

export async function goOnline(page) {
  await page.unroute(isApiUrl);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Call before opening the app. */
export function denyPermission(page, name) {
  return page.addInitScript((key) => localStorage.setItem(key, 'denied'), `permission.${name}`);
}

export async function scanCode(page, payload) {
  await page.getByTestId('scanner-preview').evaluate((_preview, text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', text);
    window.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, payload);
}

/** Presses the topmost button named `name`; an open sheet comes last in the document. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Locates text on the current screen. Screens lower in the stack stay mounted but hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Waits until the app has stored the reference queries whose keys contain `names`. */
export async function waitForReferenceData(page, names) {
  const readStoredUrls = () =>
    page.evaluate(async () =>
      (await (await caches.open('documents')).keys()).map(({ url }) => url).join(),
    );
  for (const name of names) await expect.poll(readStoredUrls).toContain(name);
}
