import { z } from 'zod';
import { buildTextSchema } from '../../../http/schemas.ts';
import { createLineParser, createParagraphParser } from '../cells/text.ts';
import type { ImportDefinition } from '../definition.ts';
import { buildAnyFilter, findByName } from '../lookups.ts';

const rowSchema = z.object({
  symptom: buildTextSchema(1, 200),
  causes: buildTextSchema(1, 4000).optional(),
  checks: buildTextSchema(1, 4000).optional(),
});

export const commonFaultImport: ImportDefinition<z.infer<typeof rowSchema>, 'commonFaults'> = {
  rowSchema,
  columns: {
    symptom: { aliases: ['Fault', 'Problem', 'Title', '故障现象'], createParser: createLineParser },
    causes: {
      aliases: ['Cause', 'Possible causes', 'Likely causes', '原因'],
      createParser: createParagraphParser,
    },
    checks: {
      aliases: ['Check', 'What to check', 'Remedy', 'Solution', '处理方法'],
      createParser: createParagraphParser,
    },
  },
  uniqueKeys: [{ field: 'symptom', getValue: (row) => row.symptom, foldFunction: 'fold_text' }],
  target: { table: 'commonFaults', keyColumn: 'id' },

  async prepareBatch({ transaction }, rows) {
    const symptoms = rows.map((row) => row.symptom);
    const faults = await findByName(transaction, symptoms, (foldedSymptoms) =>
      transaction
        .selectFrom('commonFaults')
        .select(['id', 'foldedSymptom as foldedName'])
        .where(buildAnyFilter('foldedSymptom', foldedSymptoms))
        .execute(),
    );

    return ({ symptom, ...values }) => {
      const id = faults.get(symptom)?.id;
      return id ? { update: { ...values, id } } : { insert: { ...values, symptom } };
    };
  },
};
