import type { Customer, Device } from '../../src/types/api';
import type { ApiSession } from '../environment/apiSession';
import type { LoginName } from '../testLogins';

/** The accounts and the fleet, on which each module's demo records build. */
export type DemoContext = {
  serverUrl: string;
  sessions: Record<LoginName, ApiSession>;
  /** In the order of DEMO_CUSTOMERS. */
  customers: Customer[];
  /** In the order of DEMO_DEVICES. */
  devices: Device[];
};
