import type { DocumentAdapter } from '../documentAdapter';

export const nativeDocumentAdapter: DocumentAdapter = {};
