import type { DocumentAdapter } from '../../src/platform/documentAdapter';
import type { FakeFileStore } from './fakeFileStore';

export type FakeDocumentAdapter = DocumentAdapter;

export const createFakeDocumentAdapter: (files: FakeFileStore) => FakeDocumentAdapter = () => ({});
