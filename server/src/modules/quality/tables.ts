import type { Generated, GeneratedAlways } from 'kysely';
import type { QualityFile, QualityStage, StageName } from './schemas.ts';

export type QualityTables = {
  qualityFiles: {
    id: Generated<string>;
    deviceId: string;
    status: Generated<QualityFile['status']>;
    createdBy: string;
    createdAt: Generated<string>;
    updatedAt: Generated<string>;
    searchText: GeneratedAlways<string>;
  };
  qualityStages: {
    fileId: string;
    stage: StageName;
    components: string[];
    note: Generated<string>;
    completedBy: string | null;
    completedAt: string | null;
    reopenedBy: string | null;
    reopenedAt: string | null;
    status: GeneratedAlways<QualityStage['status']>;
  };
  qualityPhotos: {
    id: string;
    fileId: string;
    stage: StageName;
    component: string;
    path: string;
    uploadedAt: Generated<string>;
  };
};
