import { loadAcknowledgements } from './loadAcknowledgements';
import { loadDefects } from './loadDefects';
import { loadFleet } from './loadFleet';
import { loadNotifications } from './loadNotifications';
import { loadOrders } from './loadOrders';
import { loadQuality } from './loadQuality';
import { loadReports } from './loadReports';
import { loadSales } from './loadSales';
import { loadTelemetry } from './loadTelemetry';
import { loadToolbox } from './loadToolbox';

// Telemetry precedes reports, because a report's PDF charts the preceding 30 days.
const LOADERS = [
  loadToolbox,
  loadTelemetry,
  loadAcknowledgements,
  loadReports,
  loadDefects,
  loadQuality,
  loadSales,
  loadOrders,
  loadNotifications,
];

/** Fills a server that has only its first administrator, through the HTTP API. */
export async function loadDemoData(serverUrl: string): Promise<void> {
  const context = await loadFleet(serverUrl);
  for (const loadRecords of LOADERS) await loadRecords(context);
}
