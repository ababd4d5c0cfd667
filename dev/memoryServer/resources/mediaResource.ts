import type { Media } from '../../../src/types/api';
import { ProblemResponse } from '../responses';
import type { MemoryResource } from '../types';

/** The fake media adapter uploads the URI of the captured file as its content. */
export type MediaRecords = { uploads: (Media & { content: string })[] };

export function getUploadedMedia({ uploads }: MediaRecords, path: string): Media {
  const upload = uploads.find((candidate) => candidate.path === path);
  if (!upload) throw new ProblemResponse(422, 'media_not_attachable');
  return { path, kind: upload.kind, durationSeconds: upload.durationSeconds };
}

export const mediaResource: MemoryResource<MediaRecords> = {
  createRecords: () => ({ uploads: [] }),
  handlers: {
    uploadMedia: ({ records, formData }) => {
      const [id, content] = [formData.get('id'), formData.get('file')];
      if (typeof id !== 'string' || typeof content !== 'string') {
        throw new ProblemResponse(422, 'invalid_input');
      }

      const path = `/media/${id}`;
      if (!records.uploads.some((upload) => upload.path === path)) {
        const kind = /\.(mov|mp4)$/.test(content) ? 'video' : 'photo';
        records.uploads.push({ path, kind, durationSeconds: null, content });
      }
      return getUploadedMedia(records, path);
    },
  },
};
