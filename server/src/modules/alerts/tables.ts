import type { Generated, GeneratedAlways } from 'kysely';
import type { AlertStatus, AlertType } from './schemas.ts';

export type AlertTables = {
  alerts: {
    id: Generated<string>;
    deviceId: string;
    type: AlertType;
    faultCode: string | null;
    measuredValue: number | null;
    limitValue: number | null;
    dueDate: string | null;
    raisedAt: string;
    clearedAt: string | null;
    ackBy: string | null;
    ackAt: string | null;
    ackNote: string | null;
    status: GeneratedAlways<AlertStatus>;
  };
};
