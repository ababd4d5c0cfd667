import {
  addQualityPhoto,
  completeQualityStage,
  createQualityFile,
  editQualityNote,
  removeQualityPhoto,
  reopenQualityStage,
} from '../../services/qualityService';
import type {
  DeviceSummary,
  NewQualityPhoto,
  QualityNoteEdit,
  QualityPhotoRemoval,
  QualityStageName,
  QualityStageTransition,
} from '../../types/api';
import { QUALITY_STAGES } from '../../utils/qualityStages';
import { joinDetails } from '../../utils/text';
import type { OperationDefinition, OperationDefinitions } from '../queue/types';
import { deviceIndexQuery } from '../reference/deviceReference';

export type QualityDevice = Pick<DeviceSummary, 'qrCode' | 'serialNo' | 'model' | 'isNewSeries'>;

/** `serialNo` names the machine in the outbox. */
type FileReference = { id: string; qrCode: string; serialNo: string };

export type QualityPayloads = {
  createQualityFile: FileReference & QualityDevice & { isRegistration: boolean };
  addQualityPhoto: FileReference & Omit<NewQualityPhoto, 'path'>;
  removeQualityPhoto: FileReference & QualityPhotoRemoval;
  editQualityNote: FileReference & QualityNoteEdit;
  completeQualityStage: FileReference & QualityStageTransition;
  reopenQualityStage: FileReference & QualityStageTransition;
};

type DescribedPayload = FileReference & { stage?: QualityStageName; component?: string };

const REJECTION_MESSAGES: Record<string, string> = {
  serial_no_in_use: 'A machine with another QR code already has this serial number.',
  qr_code_in_use: 'This QR code is already registered with another serial number.',
  device_not_registered: "This machine isn't registered on the server.",
  stage_locked: 'This stage was completed in the meantime. Reopen it to send your change.',
  photos_missing: 'A photo is missing on the server. Add it, then complete the stage again.',
  unknown_component: "This component isn't on this machine's checklist.",
};

export function getQualityFileQueryKey(qrCode: string): string[] {
  return ['qualityFiles', 'detail', qrCode];
}

function buildCommonDefinition(label: string): Omit<OperationDefinition<DescribedPayload>, 'send'> {
  return {
    getOrderingKey: ({ qrCode }) => `qualityFile:${qrCode}`,
    getRecordQueryKey: ({ qrCode }) => getQualityFileQueryKey(qrCode),
    describe: ({ serialNo, stage, component }) => ({
      label,
      details: joinDetails(serialNo, component ?? (stage && QUALITY_STAGES[stage].title)),
      icon: 'ribbon',
      tone: 'violet',
    }),
    describeRejection: ({ problem }) => REJECTION_MESSAGES[problem.code ?? ''],
    openEditor: (navigation, { qrCode, stage }) =>
      navigation.navigate('QualityFile', { qrCode, stage }, { pop: true }),
  };
}

export const qualityOperations: OperationDefinitions<QualityPayloads> = {
  createQualityFile: {
    ...buildCommonDefinition('New quality file'),
    referenceQueryKey: deviceIndexQuery.queryKey,
    send: ({ id, qrCode, isRegistration, ...registration }) =>
      createQualityFile({ id, qrCode, registration: isRegistration ? registration : undefined }),
    openEditor: (navigation, { qrCode }) => navigation.navigate('QualityRegistration', { qrCode }),
  },
  addQualityPhoto: {
    ...buildCommonDefinition('Quality photo'),
    send: ({ serialNo, ...photo }, [attachment]) => {
      if (!attachment) throw new Error(`Queue entry ${photo.id} has no attachment`);
      return addQualityPhoto({ ...photo, path: attachment.path });
    },
  },
  removeQualityPhoto: {
    ...buildCommonDefinition('Photo removal'),
    send: ({ serialNo, ...removal }) => removeQualityPhoto(removal),
  },
  editQualityNote: {
    ...buildCommonDefinition('Stage note'),
    send: ({ serialNo, ...edit }) => editQualityNote(edit),
  },
  completeQualityStage: {
    ...buildCommonDefinition('Stage completion'),
    send: ({ serialNo, ...transition }) => completeQualityStage(transition),
  },
  reopenQualityStage: {
    ...buildCommonDefinition('Stage reopening'),
    send: ({ serialNo, ...transition }) => reopenQualityStage(transition),
  },
};
