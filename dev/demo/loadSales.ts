import type { Filing, NewFiling, NewFollowUp } from '../../src/types/api';
import type { DemoContext } from './demoContext';
import { DEMO_CUSTOMERS } from './demoCustomers';
import { DEMO_STOCK } from './demoStock';
import { importRows } from './importRows';
import { getDateFromToday, pickCyclic } from './sequences';

type DemoFollowUp = [
  customerIndex: number,
  dayOffset: number,
  nextDayOffset: number | null,
  note: string,
];

const FAVOURITE_CUSTOMER_INDEXES = [0, 1, 4, 10];

const FOLLOW_UPS: DemoFollowUp[] = [
  [0, -96, null, 'Annual review. Satisfied with the PM-75; power bill is down about 18%.'],
  [0, -45, -21, 'Mr Gao expects a second laser cutter in spring. Air demand will roughly double.'],
  [0, -21, -7, 'Measured the compressor room. A second machine fits if the tank moves outside.'],
  [0, -7, 0, 'Sent the quote for a PM-55 with dryer. Call once their board has met.'],
  [1, -30, -12, 'Their auditor asked for air-quality records of the packing line.'],
  [1, -12, -2, 'Offered carbon filters with the next service. Ms Shen will confirm a date.'],
  [2, -9, 0, 'Wants a leak survey before renewing the service contract.'],
  [3, -5, 9, 'Furnace rebuild moved to next month. Discuss a standby machine then.'],
  [4, -14, 0, 'Needs a −40 °C dew point for the new clean room. Check desiccant dryer delivery.'],
  [7, -3, 25, 'Renewed the service contract for two years.'],
  [10, -6, 4, '已拜访王经理，计划明年更换两台工频机。'],
  [31, -18, 12, 'Comparing our heat-recovery kit with a local offer.'],
];

const FILINGS = {
  approved: {
    company: 'Maple Springs Water',
    contact: 'Wen Zhao',
    phone: '+86 512 5550 7001',
    region: 'Wuzhong',
    note: 'New bottling hall opens in autumn.',
  },
  rejected: {
    company: 'Coastal Rope Works',
    contact: 'Li Na',
    phone: '+86 513 5550 7114',
    region: 'Nantong',
  },
  duplicate: {
    company: 'Delta Textiles',
    contact: 'Omar Haddad',
    phone: '+86 512 5550 7236',
    region: 'Xiangcheng',
  },
  submitted: {
    company: 'Aurora Cold Storage',
    contact: 'Grace Tan',
    phone: '+86 512 5550 7358',
    region: 'Kunshan',
    note: 'Two piston machines near the end of their life. Budget approved for this year.',
  },
} satisfies Record<Filing['status'], Omit<NewFiling, 'id'>>;

async function loadFollowUps({ sessions, customers }: DemoContext): Promise<void> {
  for (const [customerIndex, dayOffset, nextDayOffset, note] of FOLLOW_UPS) {
    const owner = sessions[pickCyclic(DEMO_CUSTOMERS, customerIndex).owner];
    const followUp: NewFollowUp = {
      id: crypto.randomUUID(),
      note,
      date: getDateFromToday(dayOffset),
      nextDate: nextDayOffset === null ? null : getDateFromToday(nextDayOffset),
    };
    await owner.call(
      'POST',
      `/customers/${pickCyclic(customers, customerIndex).id}/follow-ups`,
      followUp,
    );
  }
}

async function loadFavourites({ sessions, customers }: DemoContext): Promise<void> {
  for (const index of FAVOURITE_CUSTOMER_INDEXES) {
    await sessions.sales.call('PUT', `/customers/${pickCyclic(customers, index).id}/favourite`);
  }
}

async function loadFilings({ sessions: { sales, admin } }: DemoContext): Promise<void> {
  const createFiling = (filing: Omit<NewFiling, 'id'>): Promise<Filing> =>
    sales.call('POST', '/filings', { ...filing, id: crypto.randomUUID() });

  const approvedFiling = await createFiling(FILINGS.approved);
  await admin.call('POST', `/admin/filings/${approvedFiling.id}/approve`);
  const rejectedFiling = await createFiling(FILINGS.rejected);
  await admin.call('POST', `/admin/filings/${rejectedFiling.id}/reject`, {
    reason: 'Nantong is served by our distributor.',
  });
  await createFiling(FILINGS.duplicate);
  await createFiling(FILINGS.submitted);
}

export async function loadSales(context: DemoContext): Promise<void> {
  await loadFollowUps(context);
  await loadFavourites(context);
  await loadFilings(context);
  await importRows(context.sessions.admin, 'stock', DEMO_STOCK);
}
