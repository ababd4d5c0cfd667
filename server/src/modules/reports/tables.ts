import type { JSONColumnType } from 'kysely';
import type { ReportAnswers } from './answers.ts';
import type { Signature } from './schemas.ts';

export type ReportTables = {
  reports: {
    id: string;
    deviceId: string;
    customerId: string | null;
    authorId: string;
    templateVersion: number;
    answers: JSONColumnType<ReportAnswers>;
    signature: JSONColumnType<Signature | null, string | null>;
    submittedAt: string;
    submitDate: string;
    pdfFile: string;
  };
};
