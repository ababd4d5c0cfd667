import type { DeviceModel } from './schemas.ts';

export type ModelTables = { deviceModels: DeviceModel };
