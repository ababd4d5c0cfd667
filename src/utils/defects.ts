import type { DeviceSummary } from '../types/api';
import type { Attachment } from '../types/media';

export const MAX_DEFECT_MEDIA_COUNTS = { photo: 9, video: 1 };

export type DefectDevice = Pick<DeviceSummary, 'id' | 'serialNo' | 'model' | 'companyName'>;

/** What the user enters. Drafts store it, so it is a stored format. */
export type DefectContent = {
  device: DefectDevice;
  description: string;
  attachments: Attachment[];
};

export function pickDefectDevice({ id, serialNo, model, companyName }: DefectDevice): DefectDevice {
  return { id, serialNo, model, companyName };
}

export function isDefectBlank({ description, attachments }: DefectContent): boolean {
  return description.trim() === '' && attachments.length === 0;
}

/** The first line of a description serves as the defect's title. */
export function splitDescription(description: string): { title: string; details: string } {
  const [title = '', ...otherLines] = description.trim().split('\n');
  return { title, details: otherLines.join('\n').trim() };
}
