import type {
  QualityChecklist,
  QualityFileStatus,
  QualityStage,
  QualityStageName,
} from '../types/api';
import type { Presentation } from '../types/presentation';

export const QUALITY_STAGES: Record<QualityStageName, { label: string; title: string }> = {
  process: { label: 'Process', title: 'Process inspection' },
  test: { label: 'Test', title: 'Whole-machine test' },
  final: { label: 'Finished', title: 'Finished inspection' },
};

export const QUALITY_FILE_STATUSES: Record<QualityFileStatus, Presentation> = {
  in_progress: { label: 'In progress', icon: 'time', tone: 'info' },
  complete: { label: 'Complete', icon: 'checkmark-circle', tone: 'success' },
};

type StagePhotos = { components: string[]; photos: { component: string }[] };

export function buildEmptyStages(
  checklist: QualityChecklist,
  isNewSeries: boolean,
): QualityStage[] {
  return checklist.stages.map(({ stage, components }) => ({
    stage,
    status: 'open',
    components: components.flatMap(({ name, isNewSeriesOnly }) =>
      isNewSeriesOnly && !isNewSeries ? [] : name,
    ),
    photos: [],
    note: '',
    completedByName: null,
    completedAt: null,
    reopenedByName: null,
    reopenedAt: null,
  }));
}

export function listMissingComponents({ components, photos }: StagePhotos): string[] {
  const photographedComponents = new Set(photos.map(({ component }) => component));
  return components.filter((component) => !photographedComponents.has(component));
}

export function countPhotographedComponents(stage: StagePhotos): number {
  return stage.components.length - listMissingComponents(stage).length;
}

/** "Process 9/10" */
export function describeStageProgress(stage: StagePhotos & { stage: QualityStageName }): string {
  const { label } = QUALITY_STAGES[stage.stage];
  return `${label} ${countPhotographedComponents(stage)}/${stage.components.length}`;
}
