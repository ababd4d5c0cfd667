import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { openApiSession } from '../../dev/environment/apiSession';
import { REPOSITORY_ROOT, SERVER_URL } from '../../dev/environment/settings';
import { TEST_LOGINS } from '../../dev/testLogins';
import { getVisibleText, goOffline, isApiUrl, openApp } from '../support/phone';

const ANIMATION_DURATION_MS = 500;

/** Opens the demo fleet at `linkPath` as one of the test logins, and returns its API session. */
export async function openDemo(page, loginName, linkPath = '') {
  const session = await openApiSession(SERVER_URL, TEST_LOGINS[loginName]);
  await openApp(page, session, typeof linkPath === 'function' ? await linkPath(session) : linkPath);
  await page.getByRole('button').first().waitFor();
  return session;
}

export async function waitUntilLoaded(page) {
  await page.getByRole('button').first().waitFor();
  await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(
    0,
  );
}

async function listSeriousViolations(page) {
  // Keyboard focus for scroll regions is a browser concern; a phone scrolls them by gesture.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

/** Writes `screenshots/<width>/<name>.png`, and fails the test on a serious accessibility fault. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const outputDirectory = path.join(REPOSITORY_ROOT, 'screenshots', test.info().project.name);
  await page.screenshot({
    path: path.join(outputDirectory, `${name}.png`),
    style: '.__expo_fast_refresh { display: none !important }',
  });
  expect.soft(await listSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
}

/** Restarts the app without its cache, with `handleRoute` answering every API request. */
export async function restartWithResponses(page, handleRoute) {
  const appUrl = page.url();
  await page.goto('/status');
  await page.evaluate(async () => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('query'));
    cacheKeys.forEach((key) => localStorage.removeItem(key));
    await caches.delete('documents');
  });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route(isApiUrl, handleRoute);
  await page.goto(appUrl);
  await page.getByRole('button').first().waitFor();
}

async function respondWithEmptyLists(route) {
  const response = await route.fetch();
  const body = await response.json().catch(() => ({}));
  await route.fulfill(
    body.items ? { response, json: { ...body, items: [], nextCursor: null } } : { response },
  );
}

/** Captures the open screen loaded, stale, failed, loading and, for a list, empty. */
export async function captureDataStates(page, name, { isList = true } = {}) {
  await waitUntilLoaded(page);
  await captureScreen(page, `${name}-loaded`);

  await goOffline(page);
  await page.reload();
  await getVisibleText(page, /^Stale/)
    .first()
    .waitFor();
  await captureScreen(page, `${name}-stale`);

  await restartWithResponses(page, (route) => route.abort());
  await getVisibleText(page, /^Couldn't load/)
    .first()
    .waitFor();
  await captureScreen(page, `${name}-failed`);

  await restartWithResponses(page, () => {});
  await captureScreen(page, `${name}-loading`);

  if (!isList) return;
  await restartWithResponses(page, respondWithEmptyLists);
  await waitUntilLoaded(page);
  await captureScreen(page, `${name}-empty`);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}
