import type {
  NewQualityFile,
  QualityChecklist,
  QualityFile,
  QualityStage,
  QualityStageName,
} from '../../../src/types/api';
import { buildEmptyStages } from '../../../src/utils/qualityStages';
import { buildPage, matchesFilter, matchesSearch, requireRecord } from '../responses';
import type { MemoryResource } from '../types';
import type { MemoryRecords } from './registry';

export type QualityRecords = { qualityFiles: QualityFile[] };

/** Shorter than the real checklist, so that a test completes a file with four photos. */
export const MEMORY_CHECKLIST: QualityChecklist = {
  stages: [
    {
      stage: 'process',
      components: [
        { name: 'Air end' },
        { name: 'Main motor' },
        { name: 'Inverter', isNewSeriesOnly: true },
      ],
    },
    { stage: 'test', components: [{ name: 'Full-load run' }] },
    { stage: 'final', components: [{ name: 'Packing' }] },
  ],
};

function findFile(records: QualityRecords, qrCode: string): QualityFile | undefined {
  return records.qualityFiles.find((file) => file.qrCode === qrCode);
}

function insertFile(
  records: MemoryRecords,
  { id, qrCode, registration }: NewQualityFile,
  createdBy: string,
): QualityFile {
  const device = requireRecord(
    registration ?? records.devices.find((candidate) => candidate.qrCode === qrCode),
  );
  const createdAt = new Date().toISOString();
  const file: QualityFile = {
    id,
    qrCode,
    createdBy,
    createdAt,
    updatedAt: createdAt,
    deviceId: crypto.randomUUID(),
    serialNo: device.serialNo,
    model: device.model,
    status: 'in_progress',
    stages: buildEmptyStages(MEMORY_CHECKLIST, device.isNewSeries),
  };
  records.qualityFiles.push(file);
  return file;
}

function updateStage(
  records: QualityRecords,
  target: { qrCode: string; stage: QualityStageName },
  getChanges: (stage: QualityStage) => Partial<QualityStage>,
): QualityFile {
  const file = requireRecord(findFile(records, target.qrCode), 'device_not_registered');
  const stage = requireRecord(file.stages.find((candidate) => candidate.stage === target.stage));
  Object.assign(stage, getChanges(stage));
  file.status = file.stages.some(({ status }) => status === 'open') ? 'in_progress' : 'complete';
  return file;
}

export const qualityResource: MemoryResource<QualityRecords> = {
  createRecords: () => ({ qualityFiles: [] }),
  handlers: {
    getQualityChecklist: () => MEMORY_CHECKLIST,
    listQualityFiles: ({ records, query }) => {
      const files = records.qualityFiles
        .filter((file) => matchesFilter(file, { status: query.status }))
        .filter((file) => matchesSearch(query.q, file.serialNo));
      return buildPage(files, query);
    },
    lookUpQualityFile: ({ records, query }) => requireRecord(findFile(records, query.qrCode)),
    createQualityFile: ({ records, user, body }) =>
      findFile(records, body.qrCode) ?? insertFile(records, body, user.id),
    addQualityPhoto: ({ records, body }) => {
      const photo = { ...body, uploadedAt: new Date().toISOString() };
      return updateStage(records, body, ({ photos }) => ({
        photos: [...photos.filter(({ id }) => id !== photo.id), photo],
      }));
    },
    removeQualityPhoto: ({ records, body }) =>
      updateStage(records, body, ({ photos }) => ({
        photos: photos.filter(({ id }) => id !== body.photoId),
      })),
    editQualityNote: ({ records, body }) => updateStage(records, body, () => ({ note: body.note })),
    completeQualityStage: ({ records, user, body }) =>
      updateStage(records, body, () => ({
        status: 'complete',
        completedByName: user.name,
        completedAt: body.occurredAt,
      })),
    reopenQualityStage: ({ records, user, body }) =>
      updateStage(records, body, () => ({
        status: 'open',
        completedByName: null,
        completedAt: null,
        reopenedByName: user.name,
        reopenedAt: body.occurredAt,
      })),
  },
};
