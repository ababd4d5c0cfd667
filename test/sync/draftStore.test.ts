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

it('reads a draft whose first read fails', async () => {
  await (await openDraftStore()).getState().saveDraft('id', 'Oil leak');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));

  const store = await openDraftStore();

  expect(store.getState().drafts).toMatchObject([{ content: 'Oil leak' }]);
});

it('keeps an edit that could not be stored when the drafts are loaded again', async () => {
  const store = await openDraftStore();
  await store.getState().saveDraft('id', 'Oil');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  await store.getState().saveDraft('id', 'Oil leak');

  await store.getState().loadDrafts();

  expect(store.getState().drafts).toMatchObject([{ content: 'Oil leak' }]);
});
