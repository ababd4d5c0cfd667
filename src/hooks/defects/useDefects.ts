import { useMemo } from 'react';
import { useCurrentUser } from '../../context/AccountContext';
import { fetchDefect, fetchDefectCounts, fetchDefects } from '../../services/defectService';
import { useCaptureTarget } from '../../stores/captureTargetStore';
import { useDefectDraftStore } from '../../stores/defectDraftStore';
import { type DefectPayloads, getDefectQueryKey } from '../../sync/operations/defectOperations';
import type { QueueEntry } from '../../sync/queue/types';
import type { CurrentUser, Defect, DefectCounts } from '../../types/api';
import type { MediaItem } from '../../types/media';
import { isDefectBlank } from '../../utils/defects';
import { foldText } from '../../utils/text';
import { useQueueEntries, useQueueState } from '../queue/useQueue';
import { type ListQuery, useFleetList } from '../useFleetList';
import { useListedRecord } from '../useListedRecord';
import { type PagedResource, type Resource, useResource } from '../useResource';

const LIST_QUERY_KEY = ['defects', 'list'];

/** A defect on the server, in the queue or in a draft. */
export type DefectItem = Omit<Defect, 'media' | 'status'> & {
  media: MediaItem[];
  status: Defect['status'] | 'draft';
  queueEntry?: QueueEntry<'createDefect'>;
};

function buildUnsentItem(
  { device, ...defect }: DefectPayloads['createDefect'],
  media: MediaItem[],
  user: CurrentUser,
): DefectItem {
  const author = { authorId: user.id, authorName: user.name };
  return { ...device, ...defect, ...author, deviceId: device.id, media, status: 'pending_upload' };
}

/** Newest first. */
function useQueuedDefects(): DefectItem[] {
  const user = useCurrentUser();
  const entries = useQueueEntries('createDefect');
  return useMemo(
    () =>
      entries
        .map((entry) => ({
          ...buildUnsentItem(entry.payload, entry.attachments, user),
          queueEntry: entry,
        }))
        .reverse(),
    [entries, user],
  );
}

function useDraftDefects(): DefectItem[] {
  const user = useCurrentUser();
  const drafts = useDefectDraftStore((state) => state.drafts);
  // A blank draft is listed while a photo waits to be recovered into it.
  const interruptedDraftId = useCaptureTarget().target?.recordKey;
  return useMemo(
    () =>
      drafts
        .filter(({ id, content }) => id === interruptedDraftId || !isDefectBlank(content))
        .map(({ id, updatedAt, content: { attachments, ...content } }) => ({
          ...buildUnsentItem({ ...content, id, createdAt: updatedAt }, attachments, user),
          status: 'draft',
        })),
    [drafts, interruptedDraftId, user],
  );
}

function matchesFilter(
  defect: DefectItem,
  deviceId: string | undefined,
  searchText: string,
): boolean {
  const searchedValues = [defect.description, defect.serialNo, defect.companyName ?? ''];
  return (
    (deviceId === undefined || defect.deviceId === deviceId) &&
    searchedValues.some((value) => foldText(value).includes(foldText(searchText)))
  );
}

function buildListQuery(deviceId?: string, searchText = ''): ListQuery<Defect> {
  return {
    queryKey: [...LIST_QUERY_KEY, { deviceId }],
    searchText,
    fetchPage: (cursor) => fetchDefects({ deviceId, q: searchText || undefined, cursor }),
  };
}

/** Lists drafts, then unsent defects, then the server's. */
export function useDefects(
  deviceId: string | undefined,
  searchText: string,
): PagedResource<DefectItem> {
  const drafts = useDraftDefects();
  const queuedDefects = useQueuedDefects();
  const defects = useFleetList({
    query: buildListQuery(deviceId, searchText),
    fleetQuery: buildListQuery(),
    isMatch: (defect) => matchesFilter(defect, deviceId, searchText),
  });

  const data = useMemo(() => {
    const queuedIds = new Set(queuedDefects.map(({ id }) => id));
    const isUnqueued = ({ id }: DefectItem): boolean => !queuedIds.has(id);
    const localItems = [...drafts.filter(isUnqueued), ...queuedDefects].filter((defect) =>
      matchesFilter(defect, deviceId, searchText),
    );
    if (defects.data === undefined && localItems.length === 0) return undefined;
    return [...localItems, ...(defects.data ?? []).filter(isUnqueued)];
  }, [drafts, queuedDefects, defects.data, deviceId, searchText]);

  return { ...defects, data };
}

export function useDefectCounts(deviceId: string | undefined): Resource<DefectCounts> {
  return useResource({
    queryKey: ['defects', 'counts', { deviceId }],
    queryFn: () => fetchDefectCounts({ deviceId }),
  });
}

/** Starts from the list's copy, so that every listed defect also opens offline. */
export function useDefect(defectId: string): Resource<DefectItem> {
  const isQueueLoaded = useQueueState((state) => state.isLoaded);
  const queuedDefect = useQueuedDefects().find(({ id }) => id === defectId);
  const defect = useResource({
    queryKey: getDefectQueryKey(defectId),
    queryFn: () => fetchDefect(defectId),
    ...useListedRecord<Defect>(LIST_QUERY_KEY, defectId),
    enabled: isQueueLoaded && queuedDefect === undefined,
  });
  return queuedDefect ? { ...defect, data: queuedDefect, staleSince: null } : defect;
}
