import { expect } from '@playwright/test';
import { getVisibleText, pressButton } from './phone';

/** The viewer page, in which the text of the rendered PDF pages can be located. */
export function getPdfViewer(page) {
  return page.getByTitle('Document', { exact: true }).filter({ visible: true }).contentFrame();
}

export function getPdfPage(page, pageNumber) {
  return getPdfViewer(page).locator(`.page[data-page-number="${pageNumber}"]`);
}

/** Waits until `pageNumber` is the current page of the open PDF and has been drawn. */
export async function waitForPdfPage(page, pageNumber = 1) {
  await expect(getVisibleText(page, new RegExp(`^Page ${pageNumber} of \\d+$`))).toBeVisible();
  await expect(getPdfPage(page, pageNumber).locator('canvas').first()).toBeVisible();
}

export async function goToPdfPage(page, pageNumber) {
  await pressButton(page, /^Page \d+ of/);
  await page.getByLabel('Page number').fill(String(pageNumber));
  await pressButton(page, 'Go');
  await waitForPdfPage(page, pageNumber);
}
