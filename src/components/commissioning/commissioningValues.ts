import * as Yup from 'yup';
import type { Commissioning, CommissioningOption, CurrentUser, Device } from '../../types/api';

// A millionth of a degree is about 10 cm.
const COORDINATE_DECIMAL_COUNT = 6;
const COORDINATE_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

export type CommissioningValues = {
  customer: CommissioningOption | null;
  lat: string;
  lng: string;
  engineer: CommissioningOption | null;
  inspectionDueAt: string;
};

export function formatCoordinate(degrees: number | null): string {
  return degrees === null ? '' : String(Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)));
}

/** A coordinate has no thousands, so unlike in other number fields "31,300" is not ambiguous. */
function parseCoordinate(input: string): number | undefined {
  const text = input.normalize('NFKC').trim().replace(/^[−–]/, '-').replace(',', '.');
  if (text === '') return undefined;
  return COORDINATE_PATTERN.test(text) ? Number(text) : NaN;
}

function buildCoordinateSchema(name: string, limit: number): Yup.NumberSchema<number> {
  const rangeMessage = `Enter a number from -${limit} to ${limit}`;
  return Yup.number()
    .transform((_value, input) => parseCoordinate(String(input)))
    .typeError(rangeMessage)
    .min(-limit, rangeMessage)
    .max(limit, rangeMessage)
    .required(`Enter the ${name}`);
}

export const commissioningSchema = Yup.object({
  customer: Yup.mixed<CommissioningOption>().required('Choose the customer'),
  lat: buildCoordinateSchema('latitude', 90),
  lng: buildCoordinateSchema('longitude', 180),
});

function buildOption(id: string | null, name: string | null): CommissioningOption | null {
  return id !== null && name !== null ? { id, name } : null;
}

/** The engineer who first commissions a device is proposed as its responsible engineer. */
export function getInitialValues(device: Device, user: CurrentUser): CommissioningValues {
  const isUserProposed = device.customerId === null && user.roles.includes('engineer');
  const engineer = buildOption(device.responsibleEngineerId, device.responsibleEngineerName);
  return {
    customer: buildOption(device.customerId, device.companyName),
    lat: formatCoordinate(device.lat),
    lng: formatCoordinate(device.lng),
    engineer: engineer ?? (isUserProposed ? buildOption(user.id, user.name) : null),
    inspectionDueAt: device.inspectionDueAt ?? '',
  };
}

export function buildCommissioning(values: CommissioningValues): Commissioning {
  const { customer, lat, lng } = commissioningSchema.cast(values);
  return {
    customerId: customer.id,
    lat,
    lng,
    responsibleEngineerId: values.engineer?.id ?? null,
    inspectionDueAt: values.inspectionDueAt || null,
  };
}
