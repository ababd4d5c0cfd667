import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createDraftStore } from '../../src/stores/createDraftStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { buildAccount } from '../support/records';

beforeEach(() => useSessionStore.setState({ session: { token: 'token', user: buildAccount() } }));

async function openDraftStore() {
  const store = createDraftStore('note');
  await waitFor(() => expect(store.getState().isLoaded).toBe(true));
  return store;
}

async function readStoredContents() {
  return (await openDraftStore()).getState().drafts.map(({ content }) => content);
}

it('reads a draft whose first read fails', async () => {
  await (await openDraftStore()).getState().saveDraft('id', 'Oil leak');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));

  const store = await openDraftStore();

  expect(store.getState().drafts).toMatchObject([{ content: 'Oil leak' }]);
});

describe('a stored draft that could not be read', () => {
  async function openStoreWithUnreadDraft() {
    await (await openDraftStore()).getState().saveDraft('id', 'Oil leak');
    const readError = new Error('database is locked');
    AsyncStorage.getItem.mockRejectedValueOnce(readError).mockRejectedValueOnce(readError);
    return openDraftStore();
  }

  it('is not replaced by new typing', async () => {
    const store = await openStoreWithUnreadDraft();

    await store.getState().saveDraft('id', 'C');
    await store.getState().loadDrafts();
    await store.getState().saveDraft('id', 'Crack');

    expect(await readStoredContents()).toEqual(['Oil leak']);
  });

  it('makes the new typing count as not saved', async () => {
    const store = await openStoreWithUnreadDraft();

    await store.getState().saveDraft('id', 'Crack');

    expect(store.getState()).toMatchObject({ drafts: [{ content: 'Crack' }], hasWriteError: true });
  });

  it('outlasts the deletion of the new draft', async () => {
    const store = await openStoreWithUnreadDraft();
    await store.getState().saveDraft('id', 'Crack');

    await store.getState().deleteDraft('id');

    expect(await readStoredContents()).toEqual(['Oil leak']);
  });
});

it('stores the last of several rapid edits of a new draft', async () => {
  const { saveDraft } = (await openDraftStore()).getState();

  await Promise.all(['O', 'Oi', 'Oil'].map((content) => saveDraft('id', content)));

  expect(await readStoredContents()).toEqual(['Oil']);
});

it('does not store a new draft that is deleted at once', async () => {
  const { saveDraft, deleteDraft } = (await openDraftStore()).getState();

  await Promise.all([saveDraft('id', 'Oil'), deleteDraft('id')]);

  expect(await readStoredContents()).toEqual([]);
});

it('keeps an edit that could not be stored when the drafts are loaded again', async () => {
  const store = await openDraftStore();
  await store.getState().saveDraft('id', 'Oil');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  await store.getState().saveDraft('id', 'Oil leak');

  await store.getState().loadDrafts();

  expect(store.getState().drafts).toMatchObject([{ content: 'Oil leak' }]);
});
