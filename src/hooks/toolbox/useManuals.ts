import { usePlatform } from '../../context/RuntimeContext';
import type { FileStore } from '../../platform/fileStore';
import { getLocalPdfPath } from '../../services/documentService';
import { VOLATILE_KEY } from '../../sync/cache/queryCache';
import { manualsQuery } from '../../sync/reference/toolboxReference';
import type { Manual } from '../../types/api';
import { foldText } from '../../utils/text';
import { containsAllWords } from '../../utils/wordSearch';
import { type Resource, useResource } from '../useResource';

export type ListedManual = Manual & { isDownloaded: boolean };

type ManualFilter = { searchText: string; model: string | undefined; isDownloadedOnly: boolean };

async function findDownloadedPaths(files: FileStore, paths: string[]): Promise<string[]> {
  const hasFiles = await Promise.all(paths.map((path) => files.hasFile(getLocalPdfPath(path))));
  return paths.filter((_path, index) => hasFiles[index]);
}

function matchesFilter(manual: ListedManual, filter: ManualFilter): boolean {
  return (
    (filter.model === undefined || foldText(manual.model) === foldText(filter.model)) &&
    (manual.isDownloaded || !filter.isDownloadedOnly) &&
    containsAllWords([manual.model, manual.title], filter.searchText)
  );
}

export function useManuals(filter: ManualFilter): Resource<ListedManual[]> {
  const { files } = usePlatform();
  const manuals = useResource(manualsQuery);
  const paths = manuals.data?.map(({ path }) => path) ?? [];
  const downloads = useResource({
    queryKey: [VOLATILE_KEY, 'downloadedManuals', paths],
    queryFn: () => findDownloadedPaths(files, paths),
    // Kept while a manual is open, so that the list does not flicker on return.
    gcTime: Infinity,
  });

  const downloadedPaths = new Set(downloads.data);
  const data = manuals.data
    ?.map((manual) => ({ ...manual, isDownloaded: downloadedPaths.has(manual.path) }))
    .filter((manual) => matchesFilter(manual, filter));
  return { ...manuals, data };
}

/** `data` is null if the catalogue does not have `manualId`. */
export function useManual(manualId: string): Resource<Manual | null> {
  return useResource({
    ...manualsQuery,
    select: (manuals) => manuals.find(({ id }) => id === manualId) ?? null,
  });
}
