import type { Defect } from '../../../src/types/api';
import { buildPage, getById, matchesFilter, matchesSearch } from '../responses';
import type { HandlerInput, MemoryResource } from '../types';
import { getUploadedMedia } from './mediaResource';

/** Newest first. */
export type DefectRecords = { defects: Defect[] };

function buildDefect({ records, user, body }: HandlerInput<'createDefect'>): Defect {
  const { serialNo, model, companyName } = getById(records.devices, body.deviceId);
  return {
    createdAt: new Date().toISOString(),
    ...body,
    serialNo,
    model,
    companyName,
    authorId: user.id,
    authorName: user.name,
    media: (body.media ?? []).map(({ path }) => getUploadedMedia(records, path)),
    status: 'uploaded',
  };
}

export const defectResource: MemoryResource<DefectRecords> = {
  createRecords: () => ({ defects: [] }),
  handlers: {
    listDefects: ({ records, query: { deviceId, q, ...pageQuery } }) =>
      buildPage(
        records.defects.filter(
          (defect) =>
            matchesFilter(defect, { deviceId }) &&
            matchesSearch(q, defect.description, defect.serialNo, defect.companyName),
        ),
        pageQuery,
      ),
    countDefects: ({ records, query }) => ({
      total: records.defects.filter((defect) => matchesFilter(defect, query)).length,
    }),
    getDefect: ({ records, params }) => getById(records.defects, params.id),
    createDefect: (input) => {
      const { defects } = input.records;
      if (!defects.some(({ id }) => id === input.body.id)) defects.unshift(buildDefect(input));
      return getById(defects, input.body.id);
    },
  },
};
