import type { InverterParam } from './schemas.ts';

export type InverterTables = { inverterParams: InverterParam & { deviceId: string } };
