import { expect, test } from '@playwright/test';
import { PDFDocument, PDFName, PDFString } from 'pdf-lib';
import { buildManualUpload } from '../dev/demo/demoManual';
import { getPdfPage, getPdfViewer, goToPdfPage, waitForPdfPage } from './support/documentSteps';
import { callAsAdmin, createSession, generateSuffix } from './support/factories';
import { getVisibleText, goOffline, openApp, pressButton } from './support/phone';
import { TEST_PREVIEW_URL } from './support/testEnvironment';

const PAGE_COUNT = 40;
// The size of pdf.js's page cache.
const MAX_RENDERED_PAGE_COUNT = 10;

/** Uploads and opens a manual of PAGE_COUNT pages, or one that consists of `fileContent`. */
async function openManual(page, fileContent) {
  const sections = Array.from({ length: PAGE_COUNT }, (_value, index) => ({
    heading: `Section ${index + 1}`,
    steps: ['Check the oil level.'],
  }));
  const upload = await buildManualUpload({ model: 'PM-75', title: generateSuffix(), sections });
  if (fileContent) upload.set('file', new Blob([fileContent]), 'manual.pdf');
  const manual = await callAsAdmin('POST', '/admin/manuals', upload);
  await openApp(page, await createSession(), `manuals/${manual.id}`);
}

/** The font is not embedded, so the text can be decoded only with pdf.js's CMaps. */
async function buildChinesePdf(text) {
  const pdfDocument = await PDFDocument.create();
  const { context } = pdfDocument;
  const font = { Type: 'Font', BaseFont: 'STSong-Light' };
  const descendantFont = {
    ...font,
    Subtype: 'CIDFontType0',
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('GB1'),
      Supplement: 2,
    },
    FontDescriptor: { Type: 'FontDescriptor', FontName: 'STSong-Light', Flags: 6 },
  };
  const compositeFont = {
    ...font,
    Subtype: 'Type0',
    Encoding: 'UniGB-UCS2-H',
    DescendantFonts: [descendantFont],
  };
  const hexText = Buffer.from(text, 'utf16le').swap16().toString('hex');

  const { node } = pdfDocument.addPage();
  node.setFontDictionary(PDFName.of('F1'), context.register(context.obj(compositeFont)));
  node.addContentStream(
    context.register(context.stream(`BT /F1 40 Tf 50 740 Td <${hexText}> Tj ET`)),
  );
  return pdfDocument.save();
}

/** Has one link that covers its page, and a script that runs on opening in a desktop reader. */
async function buildInteractivePdf() {
  const pdfDocument = await PDFDocument.create();
  const { context } = pdfDocument;
  const action = { S: 'URI', URI: PDFString.of(TEST_PREVIEW_URL) };
  const link = context.obj({ Type: 'Annot', Subtype: 'Link', Rect: [0, 0, 595, 842], A: action });
  pdfDocument.addPage().node.addAnnot(context.register(link));
  pdfDocument.addJavaScript('main', 'app.alert("Opened")');
  return pdfDocument.save();
}

async function measureZoom(page) {
  return (await getPdfPage(page, 1).boundingBox()).width / page.viewportSize().width;
}

test('a manual scrolls to its last page and frees the pages behind it', async ({ page }) => {
  await openManual(page);
  await waitForPdfPage(page);

  for (let pageNumber = 2; pageNumber <= PAGE_COUNT; pageNumber += 1) {
    await getPdfPage(page, pageNumber).evaluate((element) => element.scrollIntoView());
    await waitForPdfPage(page, pageNumber);
  }

  await expect(getPdfViewer(page).getByText(`Section ${PAGE_COUNT}`)).toBeVisible();
  const renderedPageCount = await getPdfViewer(page).locator('.page canvas').count();
  expect(renderedPageCount).toBeLessThanOrEqual(MAX_RENDERED_PAGE_COUNT);
});

test('opening a manual renders only the pages near the viewport', async ({ page }) => {
  await openManual(page);

  await expect(getPdfViewer(page).getByText('Section 3')).toBeAttached();

  expect(await getPdfViewer(page).locator('.page canvas').count()).toBeLessThanOrEqual(4);
});

test('an opened manual reads to its last page after a restart offline', async ({ page }) => {
  await openManual(page);
  await waitForPdfPage(page);
  await goOffline(page);
  await page.reload();

  await goToPdfPage(page, PAGE_COUNT);

  await expect(getPdfViewer(page).getByText(`Section ${PAGE_COUNT}`)).toBeVisible();
});

test('the zoom button enlarges the page by half', async ({ page }) => {
  await openManual(page);

  await pressButton(page, 'Zoom in');

  await expect.poll(() => measureZoom(page)).toBeCloseTo(1.5, 1);
});

test('spreading two fingers to twice their distance doubles the page', async ({ page }) => {
  await openManual(page);
  await waitForPdfPage(page);
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, xPositions) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xPositions.map((x, id) => ({ id, x, y: 300 })),
    });

  await sendTouch('touchStart', [150, 250]);
  await sendTouch('touchMove', [100, 300]);
  await sendTouch('touchEnd', []);

  await expect.poll(() => measureZoom(page)).toBeCloseTo(2, 1);
});

test('Chinese text without an embedded font is readable', async ({ page }) => {
  await openManual(page, await buildChinesePdf('空气压缩机使用说明书'));

  await expect(getPdfViewer(page).getByText('空气压缩机使用说明书')).toBeVisible();
});

test('a damaged PDF shows an error instead of an empty viewer', async ({ page }) => {
  await openManual(page, '%PDF-1.7 no objects %%EOF');

  await expect(getVisibleText(page, "Couldn't read this document")).toBeVisible();
});

test("a PDF's web link and script are inert", async ({ page }) => {
  const dialogs = [];
  page.on('dialog', (dialog) => dialogs.push(dialog));

  await openManual(page, await buildInteractivePdf());

  await expect(getPdfPage(page, 1).locator('a')).toHaveAttribute('href', '');
  expect(dialogs).toEqual([]);
});

test('the viewer page cannot make a request, even to its own origin', async ({ page }) => {
  await openManual(page);

  const request = getPdfPage(page, 1).evaluate(() => fetch(location.href));

  await expect(request).rejects.toThrow('Failed to fetch');
});
