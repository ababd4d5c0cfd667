import type { z } from 'zod';
import { modelNameSchema, modelRatingsSchema } from '../../models/schemas.ts';
import { createDecimalParser } from '../cells/numbers.ts';
import type { Column, ImportDefinition } from '../definition.ts';
import { findModelNames } from '../lookups.ts';
import { extendColumn, modelColumn } from './shared-columns.ts';

const rowSchema = modelRatingsSchema.extend({ model: modelNameSchema });

/** Accepts each name with `unit` or none, so that a column in psi or hp is ignored, not misread. */
function buildRatingColumn(unit: string, names: string[]): Column {
  const aliases = [...names.map((name) => `${name} (${unit})`), ...names];
  return { aliases, createParser: createDecimalParser };
}

export const modelImport: ImportDefinition<z.infer<typeof rowSchema>, 'deviceModels'> = {
  rowSchema,
  columns: {
    model: extendColumn(modelColumn, ['Name']),
    ratedPowerKw: buildRatingColumn('kW', ['Rated power', 'Power', '额定功率']),
    ratedPressureBar: buildRatingColumn('bar', ['Rated pressure', 'Pressure']),
    ratedFlowM3PerMin: buildRatingColumn('m³/min', ['Rated flow', 'Rated air delivery', 'Flow']),
    ratedCurrentA: buildRatingColumn('A', ['Rated current', 'Current', '额定电流']),
    minPressureBar: buildRatingColumn('bar', ['Minimum pressure', 'Min pressure']),
    minFreqHz: buildRatingColumn('Hz', ['Minimum frequency', 'Min frequency']),
    highTempC: buildRatingColumn('°C', ['High temperature', 'High temp']),
  },
  uniqueKeys: [{ field: 'model', getValue: (row) => row.model, foldFunction: 'fold_text' }],
  target: { table: 'deviceModels', keyColumn: 'model' },

  async prepareBatch({ transaction }, rows) {
    const storedNames = await findModelNames(
      transaction,
      rows.map((row) => row.model),
    );

    return (row) => {
      const model = storedNames.get(row.model);
      return model ? { update: { ...row, model } } : { insert: row };
    };
  },
};
