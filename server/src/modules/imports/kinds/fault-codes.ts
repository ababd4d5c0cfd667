import { z } from 'zod';
import { buildTextSchema } from '../../../http/schemas.ts';
import { createCodeParser, createLineParser, createParagraphParser } from '../cells/text.ts';
import type { ImportDefinition } from '../definition.ts';
import { requireForInsert } from '../errors.ts';
import { buildAnyFilter, findByName } from '../lookups.ts';

const rowSchema = z.object({
  code: buildTextSchema(1, 64),
  title: buildTextSchema(1, 200).optional(),
  cause: buildTextSchema(1, 4000).optional(),
  remedy: buildTextSchema(1, 4000).optional(),
});

export const faultCodeImport: ImportDefinition<z.infer<typeof rowSchema>, 'faultCodes'> = {
  rowSchema,
  columns: {
    code: {
      aliases: ['Fault code', 'Error code', 'Alarm code', '故障代码'],
      createParser: createCodeParser,
    },
    title: {
      aliases: ['Fault', 'Name', 'Description', '故障名称'],
      createParser: createLineParser,
    },
    cause: {
      aliases: ['Causes', 'Possible cause', 'Reason', '原因'],
      createParser: createParagraphParser,
    },
    remedy: {
      aliases: ['Remedies', 'Solution', 'Action', '处理方法'],
      createParser: createParagraphParser,
    },
  },
  uniqueKeys: [{ field: 'code', getValue: (row) => row.code, foldFunction: 'fold_fault_code' }],
  target: { table: 'faultCodes', keyColumn: 'code' },

  async prepareBatch({ transaction }, rows) {
    const faultCodes = await findByName(
      transaction,
      rows.map((row) => row.code),
      (foldedCodes) =>
        transaction
          .selectFrom('faultCodes')
          .select(['code', 'foldedCode as foldedName'])
          .where(buildAnyFilter('foldedCode', foldedCodes))
          .execute(),
      'fold_fault_code',
    );

    return (row) => {
      const code = faultCodes.get(row.code)?.code;
      if (code) return { update: { ...row, code } };
      return { insert: { ...row, title: requireForInsert('title', row.title) } };
    };
  },
};
