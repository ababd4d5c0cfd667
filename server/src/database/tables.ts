import type { AlertTables } from '../modules/alerts/tables.ts';
import type { AuthTables } from '../modules/auth/tables.ts';
import type { CustomerTables } from '../modules/customers/tables.ts';
import type { DefectTables } from '../modules/defects/tables.ts';
import type { DeviceTables } from '../modules/devices/tables.ts';
import type { FaultTables } from '../modules/faults/tables.ts';
import type { FilingTables } from '../modules/filings/tables.ts';
import type { FollowUpTables } from '../modules/follow-ups/tables.ts';
import type { GatewayTables } from '../modules/gateways/tables.ts';
import type { InverterTables } from '../modules/inverter/tables.ts';
import type { ManualTables } from '../modules/manuals/tables.ts';
import type { MediaTables } from '../modules/media/tables.ts';
import type { ModelTables } from '../modules/models/tables.ts';
import type { NotificationTables } from '../modules/notifications/tables.ts';
import type { OrderTables } from '../modules/orders/tables.ts';
import type { QualityTables } from '../modules/quality/tables.ts';
import type { ReportTables } from '../modules/reports/tables.ts';
import type { StockTables } from '../modules/stock/tables.ts';
import type { TelemetryTables } from '../modules/telemetry/tables.ts';
import type { UserTables } from '../modules/users/tables.ts';

/** Kysely's view of the schema in `migrations/`. Each module declares its own tables. */
export interface Tables
  extends
    AlertTables,
    AuthTables,
    CustomerTables,
    DefectTables,
    DeviceTables,
    FaultTables,
    FilingTables,
    FollowUpTables,
    GatewayTables,
    InverterTables,
    ManualTables,
    MediaTables,
    ModelTables,
    NotificationTables,
    OrderTables,
    QualityTables,
    ReportTables,
    StockTables,
    TelemetryTables,
    UserTables {
  idempotencyKeys: { id: string; contentHash: Buffer };
}
