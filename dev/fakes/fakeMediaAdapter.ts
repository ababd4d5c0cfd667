import type { MediaAdapter } from '../../src/platform/mediaAdapter';
import type { FakeFileStore } from './fakeFileStore';

export type FakeMediaAdapter = MediaAdapter;

export const createFakeMediaAdapter: (files: FakeFileStore) => FakeMediaAdapter = () => ({});
