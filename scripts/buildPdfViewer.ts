import { hash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { colors } from '../src/theme/colors';

const OUTPUT_PATH = 'assets/generated/pdf-viewer.html';
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));

// CMaps map Chinese, Japanese and Korean text, the fonts replace the 14 that a PDF may omit, and
// the WebAssembly decoders read the JBIG2, CCITT and JPEG 2000 images of scanned manuals.
const DATA_DIRECTORIES = ['cmaps', 'standard_fonts', 'wasm'];
const DATA_FILE_PATTERN = /\.(bcmap|pfb|ttf)$|^(jbig2|openjpeg)\.wasm$|^LICENSE/;

/** Emits a classic script, because a page with a file: origin cannot start a module worker. */
function bundleEntryPoint(entryPoint: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['ios16.4', 'chrome110'],
    loader: { '.svg': 'dataurl', '.gif': 'dataurl' },
    // pdf.js reads import.meta only under Node.js.
    logOverride: { 'empty-import-meta': 'silent' },
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** Returns a data block for `readEmbeddedFile`; the browser does not parse its content. */
function embedFile(fileName: string, content: Buffer): string {
  return `<script type="application/octet-stream" id="${fileName}">${content.toString('base64')}</script>`;
}

function embedDataDirectory(directoryName: string): string[] {
  const directory = path.join(PDFJS_DIRECTORY, directoryName);
  return readdirSync(directory)
    .filter((fileName) => DATA_FILE_PATTERN.test(fileName))
    .map((fileName) => embedFile(fileName, readFileSync(path.join(directory, fileName))));
}

/** Allows `script` and local files only: no other script and no network request. */
function buildSecurityPolicy(script: string): string {
  return [
    "default-src 'none'",
    `script-src 'sha256-${hash('sha256', script, 'base64')}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    'connect-src file: blob:',
    'img-src data: blob:',
    'font-src data:',
    "style-src 'unsafe-inline'",
    "form-action 'none'",
  ].join('; ');
}

function buildViewerPage(): string {
  const script = bundleEntryPoint('src/pdfViewer/main.ts');
  const worker = bundleEntryPoint('pdfjs-dist/legacy/build/pdf.worker.mjs');
  return `<!doctype html>
<html lang="en" dir="ltr">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${buildSecurityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<title>Document</title>
<style>${bundleEntryPoint('src/pdfViewer/viewer.css')}</style>
</head>
<body style="background: ${colors.border}">
<div id="container"><div class="pdfViewer"></div></div>
${embedFile('pdf.worker.js', Buffer.from(worker))}
${DATA_DIRECTORIES.flatMap(embedDataDirectory).join('\n')}
<script>${script}</script>
</body>
</html>
`;
}

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, buildViewerPage());
