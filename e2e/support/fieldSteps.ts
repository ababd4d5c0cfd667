import { pressButton, scanCode } from './phone';

/** Call before opening the app. A null `position` means that the phone gets no fix. */
export function setPosition(page, position) {
  const text = position ? `${position.lat},${position.lng}` : 'unavailable';
  return page.addInitScript((value) => localStorage.setItem('location', value), text);
}

export function getQualityFilePath(qrCode) {
  return `quality-files/code/${encodeURIComponent(qrCode)}`;
}

/** Registers a standard-series machine, starting from the list of quality files. */
export async function registerMachine(page, { qrCode, serialNo }) {
  await pressButton(page, 'Scan a QR label');
  await scanCode(page, qrCode);
  await pressButton(page, 'Register machine');
  await page.getByLabel('Serial number', { exact: true }).fill(serialNo);
  await page.getByLabel('Model', { exact: true }).fill('FS-55');
  await page.getByRole('radio', { name: 'Standard' }).click();
  await pressButton(page, 'Register and start file');
  await page.getByRole('radio', { name: 'Process 0/9' }).waitFor();
}
