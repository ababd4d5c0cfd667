import { MEMORY_CHECKLIST } from '../../dev/memoryServer/resources/qualityResource';
import { buildEmptyStages } from '../../src/utils/qualityStages';

export const QR_CODE = 'https://example.com/m?id=7';
export const PROCESS_COMPONENTS = ['Air end', 'Main motor'];

export function buildQualityFile(photographedComponents = [], processOverrides = {}) {
  const stages = buildEmptyStages(MEMORY_CHECKLIST, false);
  const photos = photographedComponents.map((component) => ({
    id: crypto.randomUUID(),
    component,
    path: `/media/${crypto.randomUUID()}`,
  }));
  Object.assign(stages[0], { photos }, processOverrides);
  return {
    id: crypto.randomUUID(),
    qrCode: QR_CODE,
    serialNo: 'AC-7',
    model: 'FS-55',
    status: 'in_progress',
    updatedAt: new Date().toISOString(),
    stages,
  };
}
