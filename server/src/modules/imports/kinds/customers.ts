import { z } from 'zod';
import { newCustomerSchema } from '../../customers/schemas.ts';
import { createCodeParser, createLineParser } from '../cells/text.ts';
import type { ImportDefinition } from '../definition.ts';
import { RowError } from '../errors.ts';
import { createUserResolver, findCustomers } from '../lookups.ts';
import { companyNameColumn, extendColumn } from './shared-columns.ts';

const rowSchema = newCustomerSchema
  .omit({ ownerUserId: true })
  .extend({ owner: z.string().optional() });

export const customerImport: ImportDefinition<z.infer<typeof rowSchema>, 'customers'> = {
  rowSchema,
  columns: {
    companyName: extendColumn(companyNameColumn, ['Account name', 'Name']),
    contactPhone: {
      aliases: ['Phone', 'Phone number', 'Telephone', 'Tel', 'Mobile', '联系电话', '电话'],
      createParser: createCodeParser,
    },
    region: {
      aliases: ['Area', 'Territory', 'Province', '地区', '区域'],
      createParser: createLineParser,
    },
    owner: {
      aliases: ['Owner e-mail', 'Account manager', 'Salesperson', 'ownerUserId', '客户经理'],
      createParser: createCodeParser,
    },
  },
  uniqueKeys: [
    { field: 'companyName', getValue: (row) => row.companyName, foldFunction: 'fold_text' },
  ],
  target: { table: 'customers', keyColumn: 'id' },

  async prepareBatch({ transaction }, rows) {
    const customers = await findCustomers(
      transaction,
      rows.map((row) => row.companyName),
    );
    const resolveOwner = await createUserResolver(transaction, 'owner');

    return ({ companyName, owner: ownerName, ...details }) => {
      const owner = resolveOwner(ownerName);
      if (owner && !owner.isActive) throw new RowError('owner', 'Expected an active user');

      const values = { ...details, ownerUserId: owner?.id };
      const id = customers.get(companyName)?.id;
      return id ? { update: { ...values, id } } : { insert: { ...values, companyName } };
    };
  },
};
