import { openAsBlob } from 'node:fs';
import path from 'node:path';
import type { DemoContext } from './demoContext';
import { buildManualUpload, type ManualSection } from './demoManual';
import { DEMO_MODELS, type DemoModel } from './demoModels';

const FAULT_CODES_FILE_NAME = 'demoFaultCodes.csv';

const SAFETY_SECTION: ManualSection = {
  heading: 'Safety',
  steps: [
    'The compressor can start by itself whenever the controller shows Standby.',
    'Lock out the supply and close the outlet valve before removing a panel.',
    'Open no fitting until the gauge on the separator vessel reads zero.',
    'Oil and pipes stay hot for half an hour after a stop. Wear gloves.',
    'Never plug, adjust or remove the safety valve.',
    'The delivered air is not fit for breathing.',
  ],
};

const OPERATING_SECTIONS: ManualSection[] = [
  {
    heading: 'Starting and stopping',
    steps: [
      'Confirm that the oil stands between the marks and that all panels are closed.',
      'Open the outlet valve and press Start. The machine loads after ten seconds.',
      'Press Stop to end the run. The machine unloads for thirty seconds first.',
      'Use the emergency stop only in an emergency.',
    ],
  },
  {
    heading: 'Daily checks',
    steps: [
      'Note the pressure and the discharge temperature under load.',
      'Press the test button on each condensate drain.',
      'Look for oil on the base frame and listen for air leaks.',
    ],
  },
];

const SERVICE_SECTION: ManualSection = {
  heading: 'Service intervals',
  steps: [
    'After the first 500 hours: change the oil and the oil filter.',
    'Every 2,000 hours: change the air filter and the oil filter, and clean the cooler.',
    'Every 4,000 hours: change the oil and the separator element.',
    'Every 8,000 hours: overhaul the intake and minimum-pressure valves.',
  ],
};

function buildRatingsSection(model: DemoModel): ManualSection {
  return {
    heading: 'Technical data',
    steps: [
      `Motor: ${model.ratedPowerKw} kW, ${model.ratedCurrentA} A at 400 V.`,
      `Air delivery: ${model.ratedFlowM3PerMin} m³/min at ${model.ratedPressureBar} bar.`,
      `Discharge temperature warning: ${model.highTempC} °C.`,
    ],
  };
}

export async function loadToolbox({ sessions: { admin } }: DemoContext): Promise<void> {
  const faultCodes = new FormData();
  const file = await openAsBlob(path.join(__dirname, FAULT_CODES_FILE_NAME));
  faultCodes.append('file', file, FAULT_CODES_FILE_NAME);
  await admin.call('POST', '/admin/imports/fault-codes', faultCodes);

  async function uploadManual(
    model: DemoModel,
    title: string,
    body: ManualSection[],
  ): Promise<void> {
    const sections = [SAFETY_SECTION, ...body, buildRatingsSection(model)];
    const upload = await buildManualUpload({ model: model.model, title, sections });
    await admin.call('POST', '/admin/manuals', upload);
  }

  await Promise.all(
    DEMO_MODELS.flatMap((model) => [
      uploadManual(model, 'Operating manual', OPERATING_SECTIONS),
      uploadManual(model, 'Service manual', [SERVICE_SECTION]),
    ]),
  );
}
