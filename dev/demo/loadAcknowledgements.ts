import type { Alert, AlertType, Page } from '../../src/types/api';
import type { DemoContext } from './demoContext';
import { pickCyclic } from './sequences';

/** Each note goes to the oldest alert of its type. */
const INCIDENT_NOTES: [AlertType, string][] = [
  ['filter_block', 'Element was clogged with dust from the grinding bay. Replaced it.'],
  ['high_temp', 'Blew out the oil cooler and topped up 2 L of oil.'],
  ['inverter_overheat', 'Cabinet fan has seized. Door left open until the new fan arrives.'],
  ['low_air', 'Burst hose on the packing line. The customer has isolated it.'],
];
const MAINTENANCE_NOTES = [
  'Service agreed with the plant manager. Parts are reserved.',
  'The customer can only stop the line on Saturday.',
  'Oil and separator are ordered. Visit follows on delivery.',
];
const INSPECTION_NOTE = 'The pressure vessel inspector is booked.';

type Acknowledgement = { alert: Alert; note: string };

async function listAlerts({ sessions }: DemoContext, type: AlertType): Promise<Alert[]> {
  return (await sessions.engineer.call<Page<Alert>>('GET', `/alerts?type=${type}`)).items;
}

function listIncidentAcknowledgements(context: DemoContext): Promise<Acknowledgement[]> {
  return Promise.all(
    INCIDENT_NOTES.map(async ([type, note]) => {
      const alert = (await listAlerts(context, type)).at(-1);
      if (!alert) throw new Error(`The demo history raised no alert of type ${type}`);
      return { alert, note };
    }),
  );
}

/**
 * Reminders are raised while the demo loads, so they sort above every incident of its history.
 * Only the oldest maintenance reminder stays open, which keeps the incidents on the first screen.
 */
async function listReminderAcknowledgements(context: DemoContext): Promise<Acknowledgement[]> {
  const maintenanceAlerts = (await listAlerts(context, 'maintenance')).slice(0, -1);
  const inspectionAlerts = await listAlerts(context, 'inspection');
  return [
    ...maintenanceAlerts.map((alert, index) => ({
      alert,
      note: pickCyclic(MAINTENANCE_NOTES, index),
    })),
    ...inspectionAlerts.map((alert) => ({ alert, note: INSPECTION_NOTE })),
  ];
}

export async function loadAcknowledgements(context: DemoContext): Promise<void> {
  const engineers = [context.sessions.engineer, context.sessions.secondEngineer];
  const acknowledgements = [
    ...(await listIncidentAcknowledgements(context)),
    ...(await listReminderAcknowledgements(context)),
  ];
  for (const [index, { alert, note }] of acknowledgements.entries()) {
    await pickCyclic(engineers, index).call('POST', `/alerts/${alert.id}/acknowledge`, { note });
  }
}
