import type {
  ApiQuery,
  NewQualityFile,
  NewQualityPhoto,
  Page,
  QualityChecklist,
  QualityFile,
  QualityNoteEdit,
  QualityPhotoRemoval,
  QualityStageTransition,
} from '../types/api';
import { requestJson } from './apiClient';

// A file can be started without the server's copy, so it does not wait long on a weak signal.
const LOOKUP_TIMEOUT_MS = 5000;

export function fetchQualityChecklist(): Promise<QualityChecklist> {
  return requestJson({ url: '/quality-files/checklist' });
}

export function fetchQualityFiles(query: ApiQuery<'listQualityFiles'>): Promise<Page<QualityFile>> {
  return requestJson({ url: '/quality-files', params: query });
}

export function lookUpQualityFile(qrCode: string): Promise<QualityFile> {
  return requestJson({
    url: '/quality-files/lookup',
    params: { qrCode },
    timeout: LOOKUP_TIMEOUT_MS,
  });
}

export function createQualityFile(data: NewQualityFile): Promise<QualityFile> {
  return requestJson({ method: 'post', url: '/quality-files', data });
}

export function addQualityPhoto(data: NewQualityPhoto): Promise<QualityFile> {
  return requestJson({ method: 'post', url: '/quality-files/photos', data });
}

export function removeQualityPhoto(data: QualityPhotoRemoval): Promise<QualityFile> {
  return requestJson({ method: 'post', url: '/quality-files/photos/remove', data });
}

export function editQualityNote(data: QualityNoteEdit): Promise<QualityFile> {
  return requestJson({ method: 'post', url: '/quality-files/stages/note', data });
}

export function completeQualityStage(data: QualityStageTransition): Promise<QualityFile> {
  return requestJson({ method: 'post', url: '/quality-files/stages/complete', data });
}

export function reopenQualityStage(data: QualityStageTransition): Promise<QualityFile> {
  return requestJson({ method: 'post', url: '/quality-files/stages/reopen', data });
}
