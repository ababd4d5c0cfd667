import { randomUUID } from 'node:crypto';
import moment from 'moment';
import type { NewDefect } from '../../src/types/api';
import type { DemoContext } from './demoContext';
import { type DemoPhoto, uploadDemoPhoto } from './demoPhotos';
import { pickCyclic } from './sequences';

type DemoDefect = DemoPhoto & { description: string; photoCount: number };

const AUTHORS = ['engineer', 'secondEngineer', 'engineer', 'inspector'] as const;

/** Newest first. */
const DEMO_DEFECTS: DemoDefect[] = [
  {
    description:
      'Oil leak at shaft seal\nAbout 50 ml a day collects under the air end. Topped up the oil and ordered a seal kit.',
    part: 'airEnd',
    damage: 'oil',
    photoCount: 2,
  },
  {
    description:
      'Cooler fins clogged\nGrinding dust covers half of the oil cooler. Discharge temperature reaches 101 °C at full load.',
    part: 'cooler',
    damage: 'dust',
    photoCount: 4,
  },
  { description: 'Drain valve stuck open', part: 'valve', photoCount: 1 },
  {
    description:
      'Coupling element cracked\nKnocks at every start. Safe to run until the planned stop on Friday.',
    part: 'coupling',
    photoCount: 3,
  },
  {
    description: 'Air filter blocked after 600 hours\nThe intake faces the sandblasting bay.',
    part: 'filter',
    damage: 'dust',
    photoCount: 2,
  },
  {
    description: 'Loose terminal on the main contactor\nL2 is discoloured. Retightened to 6 Nm.',
    part: 'cabinet',
    photoCount: 2,
  },
  { description: 'Motor bearing whines above 45 Hz', part: 'motor', photoCount: 0 },
  { description: 'Vessel gauge reads 0.6 bar low', part: 'gauge', photoCount: 1 },
  {
    description: 'Oil return line weeps at the fitting',
    part: 'pipes',
    damage: 'oil',
    photoCount: 1,
  },
];

async function loadDefect(
  { sessions, devices }: DemoContext,
  { description, photoCount, ...photo }: DemoDefect,
  index: number,
): Promise<void> {
  const session = sessions[pickCyclic(AUTHORS, index)];
  const paths = await Promise.all(
    Array.from({ length: photoCount }, (_value, viewIndex) =>
      uploadDemoPhoto(session, { ...photo, viewIndex }),
    ),
  );
  const ageMinutes = 95 + index * 4273;
  const defect: NewDefect = {
    id: randomUUID(),
    deviceId: pickCyclic(devices, (index * 7) % 42).id,
    description,
    media: paths.map((path) => ({ path })),
    createdAt: moment().subtract(ageMinutes, 'minutes').toISOString(),
  };
  await session.call('POST', '/defects', defect);
}

export async function loadDefects(context: DemoContext): Promise<void> {
  await Promise.all(DEMO_DEFECTS.map((defect, index) => loadDefect(context, defect, index)));
}
