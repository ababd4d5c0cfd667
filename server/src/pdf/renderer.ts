import pLimit from 'p-limit';
import pdfmake from 'pdfmake';
import type { TDocumentDefinitions } from 'pdfmake/interfaces.js';
import { readFonts } from './text.ts';

pdfmake.setFonts(readFonts());
pdfmake.setLocalAccessPolicy(() => false);
pdfmake.setUrlAccessPolicy(() => false);

// Each document decodes the font tables into its own memory, so only one is rendered at a time.
const runExclusively = pLimit(1);

export function renderDocument(definition: TDocumentDefinitions): Promise<Buffer> {
  return runExclusively(() => pdfmake.createPdf(definition).getBuffer());
}
