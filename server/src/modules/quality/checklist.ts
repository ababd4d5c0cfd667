import type { Checklist } from './schemas.ts';

/** The checklist of new files. An existing file keeps its own copy. */
export const CHECKLIST: Checklist = {
  stages: [
    {
      stage: 'process',
      components: [
        { name: 'Air end' },
        { name: 'Main motor' },
        { name: 'Coupling or belts' },
        { name: 'Intake valve and air filter' },
        { name: 'Oil separator vessel' },
        { name: 'Safety and minimum-pressure valves' },
        { name: 'Cooler and fan' },
        { name: 'Oil and air pipes' },
        { name: 'Electrical cabinet' },
        { name: 'Inverter', isNewSeriesOnly: true },
      ],
    },
    {
      stage: 'test',
      components: [
        { name: 'Insulation and earthing' },
        { name: 'Oil level and rotation' },
        { name: 'Loading and unloading' },
        { name: 'Full-load run' },
        { name: 'Air delivery and power' },
        { name: 'Air and oil leaks' },
        { name: 'Vibration and noise' },
        { name: 'Emergency stop and trips' },
      ],
    },
    {
      stage: 'final',
      components: [
        { name: 'Nameplate and QR label' },
        { name: 'Panels and paint' },
        { name: 'Interior and oil level' },
        { name: 'Controller' },
        { name: 'Warning labels' },
        { name: 'Outlet and drains' },
        { name: 'Documents and accessories' },
        { name: 'Packing' },
      ],
    },
  ],
};
