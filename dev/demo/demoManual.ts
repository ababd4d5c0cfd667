import { PageSizes, PDFDocument, type PDFFont, rgb, StandardFonts } from 'pdf-lib';

/** One page of a generated manual. */
export type ManualSection = { heading: string; steps: string[] };

type ManualContent = { model: string; title: string; sections: ManualSection[] };

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A5;
const MARGIN = 36;
const BANNER_HEIGHT = 120;
const STEP_HEIGHT = 58;
const STEP_INDENT = 26;
const BLUE = rgb(0.01, 0.24, 0.54);
const WHITE = rgb(1, 1, 1);

function addSectionPage(
  pdfDocument: PDFDocument,
  boldFont: PDFFont,
  runningTitle: string,
  { heading, steps }: ManualSection,
): void {
  const page = pdfDocument.addPage(PageSizes.A5);
  const bannerY = PAGE_HEIGHT - BANNER_HEIGHT;
  page.drawRectangle({ y: bannerY, width: PAGE_WIDTH, height: BANNER_HEIGHT, color: BLUE });
  page.drawText(runningTitle, { x: MARGIN, y: bannerY + 68, size: 12, color: WHITE });
  page.drawText(heading, { x: MARGIN, y: bannerY + 32, size: 26, font: boldFont, color: WHITE });

  steps.forEach((step, index) => {
    const y = bannerY - MARGIN - 12 - index * STEP_HEIGHT;
    const maxWidth = PAGE_WIDTH - 2 * MARGIN - STEP_INDENT;
    page.drawText(String(index + 1), { x: MARGIN, y, size: 13, font: boldFont, color: BLUE });
    page.drawText(step, { x: MARGIN + STEP_INDENT, y, size: 13, lineHeight: 18, maxWidth });
  });
  page.drawText('Sample content. Not for use on a real machine.', {
    x: MARGIN,
    y: MARGIN,
    size: 9,
  });
}

/** Generates a PDF and returns it as the body of POST /admin/manuals. */
export async function buildManualUpload({
  model,
  title,
  sections,
}: ManualContent): Promise<FormData> {
  const pdfDocument = await PDFDocument.create();
  const boldFont = await pdfDocument.embedFont(StandardFonts.HelveticaBold);
  for (const section of sections)
    addSectionPage(pdfDocument, boldFont, `${model} ${title}`, section);

  const formData = new FormData();
  formData.append('model', model);
  formData.append('title', title);
  formData.append('file', new Blob([new Uint8Array(await pdfDocument.save())]), 'manual.pdf');
  return formData;
}
