import { useIsFocused } from '@react-navigation/native';
import {
  type QueryClient,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCurrentUser } from '../../context/AccountContext';
import { fetchQualityFiles, lookUpQualityFile } from '../../services/qualityService';
import { getQualityFileQueryKey } from '../../sync/operations/qualityOperations';
import {
  buildFileView,
  type FileView,
  isQualityEntry,
  type QualityEntry,
} from '../../sync/qualityFileView';
import { qualityChecklistQuery } from '../../sync/reference/qualityReference';
import type { ApiQuery, Page, QualityFile, QualityFileStatus } from '../../types/api';
import { containsAllWords } from '../../utils/wordSearch';
import { useQueueState } from '../queue/useQueue';
import { useCachedList, useOfflineMatches } from '../useOfflineMatches';
import { type PagedResource, type Resource, usePagedResource, useResource } from '../useResource';

const LIST_QUERY_KEY = ['qualityFiles', 'list'];
const PAGE_SIZE = 20;
const REFRESH_INTERVAL_MS = 30_000;

type FileViewBuilder = (
  qrCode: string,
  serverFile: QualityFile | undefined,
) => FileView | undefined;

function buildFileQuery(qrCode: string): UseQueryOptions<QualityFile> {
  return { queryKey: getQualityFileQueryKey(qrCode), queryFn: () => lookUpQualityFile(qrCode) };
}

/** Also caches each listed file, so that it opens offline without having been opened before. */
async function fetchAndCacheFiles(
  queryClient: QueryClient,
  query: ApiQuery<'listQualityFiles'>,
): Promise<Page<QualityFile>> {
  const page = await fetchQualityFiles(query);
  for (const file of page.items) {
    queryClient.setQueryData<QualityFile>(getQualityFileQueryKey(file.qrCode), (cachedFile) =>
      cachedFile && cachedFile.updatedAt >= file.updatedAt ? undefined : file,
    );
  }
  return page;
}

function useQualityEntries(): QualityEntry[] {
  return useQueueState((state) => state.entries).filter(isQualityEntry);
}

function useFileViewBuilder(): FileViewBuilder {
  const userName = useCurrentUser().name;
  const checklist = useQuery(qualityChecklistQuery).data;
  const allEntries = useQualityEntries();
  return (qrCode, serverFile) => {
    const entries = allEntries.filter(({ payload }) => payload.qrCode === qrCode);
    return buildFileView({ serverFile, entries, checklist, userName });
  };
}

/** `isDownloaded` is false while `data` consists of this phone's entries only. */
export function useQualityFile(qrCode: string): Resource<FileView> & { isDownloaded: boolean } {
  const buildView = useFileViewBuilder();
  const file = useResource({
    ...buildFileQuery(qrCode),
    refetchInterval: ({ state }) => state.data && REFRESH_INTERVAL_MS,
  });
  const view = buildView(qrCode, file.data);

  // A rejection usually means that someone else has changed the file.
  const hasRejection = view?.entries.some(({ rejection }) => rejection !== null);
  const { refetch } = file;
  useEffect(() => {
    if (hasRejection) void refetch();
  }, [hasRejection, refetch]);

  return { ...file, data: view, isDownloaded: file.data !== undefined };
}

/** Returns the files that have unsent entries, most recently changed first. */
function useUnsentFiles(): FileView[] {
  const buildView = useFileViewBuilder();
  const qrCodes = [
    ...new Set(
      useQualityEntries()
        .map(({ payload }) => payload.qrCode)
        .reverse(),
    ),
  ];
  const serverFiles = useQueries({
    queries: qrCodes.map(buildFileQuery),
    subscribed: useIsFocused(),
  });
  return qrCodes.flatMap((qrCode, index) => buildView(qrCode, serverFiles[index]?.data) ?? []);
}

/** Lists the matches of `searchText` in either status, or else the files of `selectedStatus`. */
export function useQualityFiles(
  selectedStatus: QualityFileStatus,
  searchText: string,
): PagedResource<FileView> {
  const queryClient = useQueryClient();
  const buildView = useFileViewBuilder();
  const status = searchText === '' ? selectedStatus : undefined;
  const isMatch = (file: Pick<FileView, 'serialNo' | 'status'>): boolean =>
    status ? file.status === status : containsAllWords([file.serialNo], searchText);

  const list = usePagedResource({
    queryKey: [...LIST_QUERY_KEY, status],
    searchText,
    fetchPage: (cursor) =>
      fetchAndCacheFiles(queryClient, { status, q: searchText, cursor, limit: PAGE_SIZE }),
  });
  const files = useOfflineMatches(list, {
    cachedList: useCachedList<QualityFile>([...LIST_QUERY_KEY, selectedStatus]),
    isSubset: true,
    searchText,
    isMatch,
  });

  const unsentFiles = useUnsentFiles().filter(isMatch);
  const otherFiles = (files.data ?? [])
    .filter((file) => !unsentFiles.some(({ qrCode }) => qrCode === file.qrCode))
    .flatMap((file) => buildView(file.qrCode, file) ?? [])
    .filter((file) => status === undefined || file.status === status);
  const items = [...unsentFiles, ...otherFiles];
  return { ...files, data: files.data === undefined && items.length === 0 ? undefined : items };
}
