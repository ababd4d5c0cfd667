import moment from 'moment';
import type { NewServiceOrder } from '../../src/types/api';
import type { DemoContext } from './demoContext';
import { importRows } from './importRows';
import { pickCyclic } from './sequences';

/** An order without `closingNote` is in progress. */
type PastOrder = [deviceIndex: number, ageDays: number, fault: string, closingNote?: string];

const PAST_ORDERS: PastOrder[] = [
  [0, 140, 'Oil in the air line.', 'Replaced the separator element and cleared the scavenge line.'],
  [8, 88, 'Does not load after starting.', 'Replaced the coil of the intake solenoid valve.'],
  [17, 61, 'Water at the points of use.', 'Cleaned the blocked drain on the dryer.'],
  [31, 37, 'Squeals for a few seconds at start.', 'Fitted a new belt set and aligned the pulleys.'],
  [2, 23, 'Controller display stays dark.', 'Replaced the 24 V power supply.'],
  [
    44,
    9,
    'Safety valve lifts when the machine unloads.',
    'Overhauled the minimum-pressure valve and ran ten load cycles without a lift.',
  ],
  [12, 4, 'Inverter trips on overcurrent about once a shift.'],
  [5, 3, 'Pressure drops to 5.5 bar when all looms run.'],
  [0, 2, 'Discharge temperature passes 100 °C under full load in the afternoon.'],
];

const OPEN_ORDERS: [deviceIndex: number, fault: string][] = [
  [23, 'Oil is collecting under the air end, about a cupful a day.'],
  [1, 'Cooling fan rattles at low speed.'],
];

function getPastTime(ageDays: number, hour: number, minute: number): string {
  return moment().subtract(ageDays, 'days').set({ hour, minute }).toISOString();
}

function importPastOrders({ sessions, devices }: DemoContext): Promise<void> {
  const engineers = [sessions.engineer, sessions.secondEngineer];
  const rows = PAST_ORDERS.map(([deviceIndex, ageDays, fault, closingNote = ''], index) => ({
    orderNo: `SO-${4810 + index * 7}`,
    serialNo: pickCyclic(devices, deviceIndex).serialNo,
    fault,
    engineer: pickCyclic(engineers, index).user.email,
    status: closingNote ? 'closed' : 'in_progress',
    openedAt: getPastTime(ageDays, 15, 20),
    startedAt: getPastTime(ageDays - 1, 8, 45),
    closedAt: closingNote ? getPastTime(ageDays - 1, 13, 10) : '',
    closingNote,
  }));
  return importRows(sessions.admin, 'service-orders', rows);
}

export async function loadOrders(context: DemoContext): Promise<void> {
  await importPastOrders(context);
  for (const [deviceIndex, fault] of OPEN_ORDERS) {
    const deviceId = pickCyclic(context.devices, deviceIndex).id;
    const order: NewServiceOrder = { id: crypto.randomUUID(), deviceId, fault };
    await context.sessions.engineer.call('POST', '/service-orders', order);
  }
}
