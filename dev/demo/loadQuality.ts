import { randomUUID } from 'node:crypto';
import moment from 'moment';
import type {
  NewQualityFile,
  NewQualityPhoto,
  QualityFile,
  QualityNoteEdit,
  QualityStage,
  QualityStageName,
  QualityStageTransition,
} from '../../src/types/api';
import type { ApiSession } from '../environment/apiSession';
import type { DemoContext } from './demoContext';
import { type DemoPart, uploadDemoPhoto } from './demoPhotos';
import { pickCyclic } from './sequences';

/** `parts` follows the order of the stage's checklist. */
const DEMO_STAGES: Record<QualityStageName, { parts: DemoPart[]; note: string }> = {
  process: {
    parts: [
      'airEnd',
      'motor',
      'coupling',
      'filter',
      'vessel',
      'valve',
      'cooler',
      'pipes',
      'cabinet',
      'controller',
    ],
    note: 'Coupling aligned to 0.04 mm. Replaced one hose clamp on the oil return line.',
  },
  test: {
    parts: ['cabinet', 'vessel', 'controller', 'gauge', 'controller', 'pipes', 'motor', 'cabinet'],
    note: 'Two hours at full load: 8.0 bar, 84 °C, no leaks.',
  },
  final: {
    parts: [
      'nameplate',
      'enclosure',
      'vessel',
      'controller',
      'enclosure',
      'valve',
      'nameplate',
      'crate',
    ],
    note: 'Manual, vessel certificate and keys are in the door pocket.',
  },
};

type DemoFile = {
  /** Negative indexes count from the end, where the machines in the factory are. */
  deviceIndex: number;
  /** How many components of each stage have a photo. A fully photographed stage is completed. */
  photoCounts: number[];
  ageHours: number;
};

const DEMO_FILES: DemoFile[] = [
  { deviceIndex: 0, photoCounts: [10, 8, 8], ageHours: 22_000 },
  { deviceIndex: -3, photoCounts: [2], ageHours: 0 },
  { deviceIndex: -4, photoCounts: [10, 3], ageHours: 24 },
  { deviceIndex: -5, photoCounts: [7], ageHours: 0 },
];

async function loadStage(
  session: ApiSession,
  qrCode: string,
  { stage, components }: QualityStage,
  { photoCount, occurredAt }: { photoCount: number; occurredAt: string },
): Promise<void> {
  const { parts, note } = DEMO_STAGES[stage];
  await Promise.all(
    components.slice(0, photoCount).map(async (component, index) => {
      const path = await uploadDemoPhoto(session, { part: pickCyclic(parts, index) });
      const photo: NewQualityPhoto = { id: randomUUID(), qrCode, stage, component, path };
      await session.call('POST', '/quality-files/photos', photo);
    }),
  );
  if (photoCount < components.length) return;

  const noteEdit: QualityNoteEdit = { id: randomUUID(), qrCode, stage, note, previousNote: '' };
  await session.call('POST', '/quality-files/stages/note', noteEdit);
  const completion: QualityStageTransition = { id: randomUUID(), qrCode, stage, occurredAt };
  await session.call('POST', '/quality-files/stages/complete', completion);
}

export async function loadQuality({
  sessions: { inspector },
  devices,
}: DemoContext): Promise<void> {
  for (const { deviceIndex, photoCounts, ageHours } of DEMO_FILES) {
    const { qrCode } = pickCyclic(devices, devices.length + deviceIndex);
    const newFile: NewQualityFile = { id: randomUUID(), qrCode };
    const { stages } = await inspector.call<QualityFile>('POST', '/quality-files', newFile);

    for (const [index, stage] of stages.entries()) {
      const occurredAt = moment().subtract(ageHours, 'hours').add(index, 'days').toISOString();
      await loadStage(inspector, qrCode, stage, {
        photoCount: photoCounts[index] ?? 0,
        occurredAt,
      });
    }
  }
}
