import * as Yup from 'yup';
import type { KnownDevices } from '../../hooks/quality/useKnownDevices';
import type { QualityDevice } from '../../sync/operations/qualityOperations';
import { foldText } from '../../utils/text';

const MAX_QR_CODE_LENGTH = 500;

export type Series = 'new' | 'standard';

export type RegistrationValues = {
  qrCode: string;
  serialNo: string;
  model: string;
  series: Series | '';
};

export function getSeries({ isNewSeries }: QualityDevice): Series {
  return isNewSeries ? 'new' : 'standard';
}

/** Catches on the phone the conflicts that the server would report only after hours of offline work. */
function findConflict(
  { findDevice }: KnownDevices,
  qrCode: string,
  serialNo: string,
): string | null {
  const qrCodeOwner = findDevice({ qrCode });
  if (qrCodeOwner && foldText(qrCodeOwner.serialNo) !== foldText(serialNo)) {
    return `This QR code belongs to ${qrCodeOwner.serialNo}`;
  }
  const serialNoOwner = findDevice({ serialNo });
  return serialNoOwner && serialNoOwner.qrCode !== qrCode
    ? 'Another machine already has this serial number'
    : null;
}

export function buildRegistrationSchema(knownDevices: KnownDevices): Yup.AnyObjectSchema {
  return Yup.object({
    qrCode: Yup.string()
      .trim()
      .required('Enter the text of the QR code')
      .max(MAX_QR_CODE_LENGTH, "This code is too long to be a machine's label"),
    serialNo: Yup.string().trim().required('Enter the serial number'),
    model: Yup.string().trim().required('Choose or type the model'),
    series: Yup.string().required('Choose the series'),
  }).test(({ qrCode, serialNo }, context) => {
    const message = qrCode && serialNo && findConflict(knownDevices, qrCode, serialNo);
    return message ? context.createError({ path: 'serialNo', message: () => message }) : true;
  });
}

export function buildQualityDevice(
  values: RegistrationValues,
  { findModel }: KnownDevices,
): QualityDevice {
  return {
    qrCode: values.qrCode.trim(),
    serialNo: values.serialNo.trim(),
    model: findModel(values.model) ?? values.model.trim(),
    isNewSeries: values.series === 'new',
  };
}
