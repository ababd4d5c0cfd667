import type { Generated, GeneratedAlways } from 'kysely';

export type FaultTables = {
  faultCodes: {
    code: string;
    foldedCode: GeneratedAlways<string>;
    title: string;
    foldedTitle: GeneratedAlways<string>;
    cause: Generated<string>;
    remedy: Generated<string>;
  };
  commonFaults: {
    id: Generated<string>;
    symptom: string;
    foldedSymptom: GeneratedAlways<string>;
    /** One cause per line. */
    causes: Generated<string>;
    /** One check per line. */
    checks: Generated<string>;
  };
};
