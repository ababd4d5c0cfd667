import { DEMO_CUSTOMERS } from './demoCustomers';
import { DEMO_MODELS, type DemoModel } from './demoModels';
import { pickCyclic } from './sequences';

export type DemoDevice = {
  serialNo: string;
  model: DemoModel;
  /** Null for a machine that is still in the factory. */
  customerIndex: number | null;
  daysSinceMaintenance: number | null;
  daysUntilInspection: number | null;
};

const DEVICE_COUNTS_BY_CUSTOMER = [1, 3, 2, 4, 1, 5, 3, 4];
const FACTORY_DEVICE_COUNT = 5;

// With the 180-day interval: due soon, due today, overdue and never serviced.
const NOTABLE_MAINTENANCE_AGES = new Map([
  [1, 170],
  [6, 192],
  [13, 176],
  [22, 180],
  [37, 168],
  [58, 215],
  [77, 173],
  [9, null],
  [64, null],
]);
const NOTABLE_INSPECTION_DAYS = new Map([
  [11, 21],
  [48, -4],
]);

function getDaysSinceMaintenance(index: number): number | null {
  const notableAge = NOTABLE_MAINTENANCE_AGES.get(index);
  return notableAge === undefined ? 5 + ((index * 53 + 120) % 155) : notableAge;
}

const customerIndexes = [
  ...DEMO_CUSTOMERS.flatMap((_customer, index) =>
    Array<number>(pickCyclic(DEVICE_COUNTS_BY_CUSTOMER, index)).fill(index),
  ),
  ...Array<null>(FACTORY_DEVICE_COUNT).fill(null),
];

export const DEMO_DEVICES: DemoDevice[] = customerIndexes.map((customerIndex, index) => {
  const isInstalled = customerIndex !== null;
  const buildYear = isInstalled ? 2024 + Math.floor(index / 40) : 2027;
  return {
    serialNo: `AC-${buildYear}-${String(index + 1).padStart(3, '0')}`,
    model: pickCyclic(DEMO_MODELS, index * 3),
    customerIndex,
    daysSinceMaintenance: isInstalled ? getDaysSinceMaintenance(index) : null,
    daysUntilInspection: isInstalled
      ? (NOTABLE_INSPECTION_DAYS.get(index) ?? 60 + ((index * 71) % 300))
      : null,
  };
});

export function getDemoQrCode(serialNo: string): string {
  return `PLENUM:${serialNo}`;
}
