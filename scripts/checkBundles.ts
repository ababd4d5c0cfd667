// Exports the iOS and Android bundles and fails if either holds development code, has unused
// fonts or is too large.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 5_000_000;
// Four weights of Inter, and Ionicons. An import from either package's root adds all of its fonts.
const EXPECTED_FONT_COUNT = 5;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|server|test)\//;

function exportBundles(outputDirectory: string): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformOptions,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        PLENUM_SERVER_URL: 'https://plenum.example.com',
      },
    },
  );
}

function checkBundle(outputDirectory: string, platform: string): void {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} holds no Hermes bytecode`);

  const bundlePath = path.join(directory, fileName);
  // The source map format requires `sources`.
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes('/App.tsx'))
    throw new Error('Expected source paths relative to the project root');

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);

  const byteCount = statSync(bundlePath).size;
  if (byteCount > MAX_BYTECODE_BYTES)
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  console.log(
    `${platform}: ${byteCount} bytes of bytecode from ${sources.length} files, none from dev/`,
  );
}

function checkFonts(outputDirectory: string, platform: string): void {
  const metadataPath = path.join(outputDirectory, 'metadata.json');
  // `expo export` lists each platform's assets in this file.
  const { fileMetadata } = JSON.parse(readFileSync(metadataPath, 'utf8')) as {
    fileMetadata: Record<string, { assets: { ext: string }[] }>;
  };
  const fontCount = fileMetadata[platform]?.assets.filter(({ ext }) => ext === 'ttf').length;
  if (fontCount !== EXPECTED_FONT_COUNT)
    throw new Error(
      `The ${platform} export has ${fontCount} fonts; expected ${EXPECTED_FONT_COUNT}`,
    );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'plenum-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    checkBundle(outputDirectory, platform);
    checkFonts(outputDirectory, platform);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
