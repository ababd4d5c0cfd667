import type { DocumentAdapter } from '../../src/platform/documentAdapter';

export const browserDocumentAdapter: DocumentAdapter = {};
