import { getDateFromToday } from '../../dev/demo/sequences';

export function buildCustomer(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    companyName: 'Acme Metal',
    contactPhone: '+86 512 5550 1000',
    region: 'Kunshan',
    ownerUserId: crypto.randomUUID(),
    isFavourite: false,
    deviceCount: 0,
    serviceDueCount: 0,
    lastFollowUpDate: null,
    nextActionDate: null,
    ...overrides,
  };
}

export function buildFollowUp(customer, overrides = {}) {
  return {
    id: crypto.randomUUID(),
    customerId: customer.id,
    userId: customer.ownerUserId,
    userName: 'Daniel Okafor',
    note: 'Quoted a dryer',
    date: getDateFromToday(-7),
    nextDate: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildFiling(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    userId: crypto.randomUUID(),
    userName: 'Daniel Okafor',
    company: 'Maple Springs',
    contact: 'Wen Zhao',
    phone: '+86 512 5550 7001',
    region: 'Kunshan',
    note: '',
    status: 'submitted',
    rejectionReason: null,
    customerId: null,
    createdAt: new Date().toISOString(),
    reviewedAt: null,
    ...overrides,
  };
}

export function buildOrder(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    orderNo: 'PLN-10001',
    deviceId: crypto.randomUUID(),
    serialNo: 'AC-2024-001',
    model: 'PM-75',
    customerId: crypto.randomUUID(),
    companyName: 'Acme Metal',
    contactPhone: '+86 512 5550 1000',
    fault: 'Oil leak',
    engineerId: null,
    engineerName: null,
    status: 'open',
    openedAt: new Date().toISOString(),
    openedBy: null,
    openedByName: null,
    startedAt: null,
    closedAt: null,
    closedBy: null,
    closedByName: null,
    closingNote: null,
    ...overrides,
  };
}

export function buildStock(items) {
  const defaults = { category: 'machine', direct: 4, distributor: 9, public: 0 };
  return {
    items: items.map((item) => ({ id: crypto.randomUUID(), ...defaults, ...item })),
    totals: { direct: 48, distributor: 72, public: 27 },
    loadedAt: new Date(2026, 0, 6, 7).toISOString(),
  };
}
