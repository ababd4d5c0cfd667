import { createDefect } from '../../services/defectService';
import { deleteDefectDraft } from '../../stores/defectDraftStore';
import { type DefectDevice, splitDescription } from '../../utils/defects';
import { joinDetails } from '../../utils/text';
import type { OperationDefinitions } from '../queue/types';

export type DefectPayloads = {
  createDefect: { id: string; device: DefectDevice; description: string; createdAt: string };
};

const REJECTION_MESSAGES_BY_CODE: Record<string, string> = {
  not_found: "The server doesn't know this device. Choose another one.",
  media_not_attachable: 'The server no longer has the uploaded files. Retry to send them again.',
};

export function getDefectQueryKey(defectId: string): string[] {
  return ['defects', 'detail', defectId];
}

export const defectOperations: OperationDefinitions<DefectPayloads> = {
  createDefect: {
    getOrderingKey: ({ id }) => `defect:${id}`,
    send: ({ device, ...defect }, attachments) =>
      createDefect({
        ...defect,
        deviceId: device.id,
        media: attachments.map(({ path }) => ({ path })),
      }),
    getRecordQueryKey: ({ id }) => getDefectQueryKey(id),
    describe: ({ device, description }) => ({
      label: 'Defect',
      details: joinDetails(device.serialNo, splitDescription(description).title),
      icon: 'camera',
      tone: 'warning',
    }),
    describeRejection: ({ problem }) => REJECTION_MESSAGES_BY_CODE[problem.code ?? ''],
    openEditor: (navigation, { id }) => navigation.navigate('DefectForm', { defectId: id }),
    deleteDraft: ({ id }, files) => deleteDefectDraft(id, files),
  },
};
