import which from 'which';

function findChromium() {
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export const PHONE_BROWSER_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  actionTimeout: 30_000,
  launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--disable-gpu'] },
};
