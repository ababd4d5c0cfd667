import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { openRecordStorage, type RecordStorage } from './recordStorage';
import { getSessionUserId, onUserChange } from './sessionStore';

export type Draft<Content> = { id: string; updatedAt: string; content: Content };

type DraftState<Content> = {
  /** The signed-in user's drafts, most recently changed first. */
  drafts: Draft<Content>[];
  /** A form waits for this, so that it cannot overwrite a draft that is still being read. */
  isLoaded: boolean;
  hasReadError: boolean;
  /** True if the latest change is in memory only. */
  hasWriteError: boolean;
  loadDrafts: () => Promise<void>;
  saveDraft: (id: string, content: Content) => Promise<void>;
  deleteDraft: (id: string) => Promise<void>;
};

const EMPTY_STATE = { drafts: [], isLoaded: false, hasReadError: false, hasWriteError: false };

/** Creates the store for one kind of draft. Drafts stay on the phone for their author at sign-out. */
export function createDraftStore<Content>(
  kind: string,
): UseBoundStore<StoreApi<DraftState<Content>>> {
  const openStorage = (): RecordStorage<Draft<Content>> =>
    openRecordStorage(`draft.${kind}`, getSessionUserId());
  // The stored drafts that were loaded or written. One that a failed read hid is never changed.
  const knownIds = new Set<string>();

  const useDraftStore = create<DraftState<Content>>((set, get) => ({
    ...EMPTY_STATE,

    loadDrafts: async () => {
      const userId = getSessionUserId();
      if (userId === undefined) return;

      const { records, hasReadError } = await openStorage().readAll();
      if (userId !== getSessionUserId()) return;

      // A draft in memory is at least as new as its stored copy, and may not be stored at all.
      const loadedDrafts = records.filter(
        ({ id }) => !get().drafts.some((draft) => draft.id === id),
      );
      for (const { id } of loadedDrafts) knownIds.add(id);
      const drafts = [...loadedDrafts, ...get().drafts].sort(
        (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
      );
      set({ drafts, isLoaded: true, hasReadError });
    },

    saveDraft: async (id, content) => {
      const draft = { id, updatedAt: new Date().toISOString(), content };
      set({ drafts: [draft, ...get().drafts.filter((other) => other.id !== id)] });
      try {
        if (!knownIds.has(id)) {
          if (await openStorage().has(id)) return set({ hasWriteError: true });
          const isSuperseded = !get().drafts.includes(draft);
          if (isSuperseded) return;
          knownIds.add(id);
        }
        await openStorage().write(draft);
        set({ hasWriteError: false });
      } catch {
        set({ hasWriteError: true });
      }
    },

    deleteDraft: async (id) => {
      const userId = getSessionUserId();
      if (knownIds.has(id)) await openStorage().remove(id);
      if (userId !== getSessionUserId()) return;
      set({ drafts: get().drafts.filter((draft) => draft.id !== id) });
    },
  }));

  onUserChange(() => {
    knownIds.clear();
    useDraftStore.setState(EMPTY_STATE);
    void useDraftStore.getState().loadDrafts();
  });
  void useDraftStore.getState().loadDrafts();
  return useDraftStore;
}
