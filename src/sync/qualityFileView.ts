import type { QualityChecklist, QualityFile, QualityStage } from '../types/api';
import type { MediaItem } from '../types/media';
import { buildEmptyStages } from '../utils/qualityStages';
import { qualityOperations, type QualityPayloads } from './operations/qualityOperations';
import type { QueueEntry } from './queue/types';

export type QualityEntry = QueueEntry<keyof QualityPayloads>;

export type PhotoView = MediaItem & { photoId: string; component: string };

export type StageView = Omit<QualityStage, 'photos'> & { photos: PhotoView[] };

/** A quality file with this user's unsent entries applied. */
export type FileView = Pick<
  QualityFile,
  'qrCode' | 'serialNo' | 'model' | 'status' | 'updatedAt'
> & {
  stages: StageView[];
  entries: QualityEntry[];
};

type FileSources = {
  serverFile: QualityFile | undefined;
  /** This file's entries, oldest first. */
  entries: QualityEntry[];
  checklist: QualityChecklist | undefined;
  userName: string;
};

export function isQualityEntry(entry: QueueEntry): entry is QualityEntry {
  return entry.type in qualityOperations;
}

function buildStageView(stage: QualityStage): StageView {
  const photos = stage.photos.map(({ id, component, path }): PhotoView => ({
    photoId: id,
    component,
    path,
    kind: 'photo',
  }));
  return { ...stage, photos };
}

/** Idempotent, because the server's file already holds an entry whose response was lost. */
function applyEntry(stage: StageView, entry: QualityEntry, userName: string): StageView {
  if (entry.type === 'createQualityFile' || entry.payload.stage !== stage.stage) return stage;
  // A refused photo or note stays visible, because it exists nowhere else.
  const holdsContent = entry.type === 'addQualityPhoto' || entry.type === 'editQualityNote';
  if (entry.rejection && !holdsContent) return stage;

  switch (entry.type) {
    case 'addQualityPhoto': {
      const { id: photoId, component } = entry.payload;
      const otherPhotos = stage.photos.filter((photo) => photo.photoId !== photoId);
      const newPhotos = entry.attachments.map((file) => ({ ...file, photoId, component }));
      return { ...stage, photos: [...otherPhotos, ...newPhotos] };
    }
    case 'removeQualityPhoto':
      return {
        ...stage,
        photos: stage.photos.filter(({ photoId }) => photoId !== entry.payload.photoId),
      };
    case 'editQualityNote':
      return { ...stage, note: entry.payload.note };
    case 'completeQualityStage':
      if (stage.status === 'complete') return stage;
      return {
        ...stage,
        status: 'complete',
        completedByName: userName,
        completedAt: entry.payload.occurredAt,
      };
    case 'reopenQualityStage':
      if (stage.status === 'open') return stage;
      return {
        ...stage,
        status: 'open',
        completedByName: null,
        completedAt: null,
        reopenedByName: userName,
        reopenedAt: entry.payload.occurredAt,
      };
  }
}

function findBaseFile({
  serverFile,
  entries,
  checklist,
}: FileSources): Omit<FileView, 'status' | 'entries'> | undefined {
  if (serverFile) return { ...serverFile, stages: serverFile.stages.map(buildStageView) };

  const creation = entries.find((entry) => entry.type === 'createQualityFile');
  if (!creation || !checklist) return undefined;
  const { payload, createdAt } = creation;
  return {
    ...payload,
    updatedAt: createdAt,
    stages: buildEmptyStages(checklist, payload.isNewSeries).map(buildStageView),
  };
}

/** Returns undefined if there is neither a file from the server nor an entry that creates one. */
export function buildFileView(sources: FileSources): FileView | undefined {
  const { entries, userName } = sources;
  const file = findBaseFile(sources);
  if (!file) return undefined;

  const stages = file.stages.map((baseStage) =>
    entries.reduce((stage, entry) => applyEntry(stage, entry, userName), baseStage),
  );
  return {
    ...file,
    stages,
    entries,
    status: stages.every(({ status }) => status === 'complete') ? 'complete' : 'in_progress',
    updatedAt: entries.at(-1)?.createdAt ?? file.updatedAt,
  };
}
