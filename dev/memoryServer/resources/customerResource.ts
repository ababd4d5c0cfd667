import type { CustomerOverview, FollowUp } from '../../../src/types/api';
import { CUSTOMER_FILTERS } from '../../../src/utils/customers';
import { insertOnce } from '../insertOnce';
import { buildPage, getById, matchesSearch } from '../responses';
import type { MemoryResource } from '../types';

export type CustomerRecords = { customers: CustomerOverview[]; followUps: FollowUp[] };

export const customerResource: MemoryResource<CustomerRecords> = {
  createRecords: () => ({ customers: [], followUps: [] }),
  handlers: {
    listCustomers: ({ records, query }) => {
      const customers = records.customers
        .filter((customer) => matchesSearch(query.q, customer.companyName, customer.contactPhone))
        .filter((customer) => !query.filter || CUSTOMER_FILTERS[query.filter](customer));
      return buildPage(customers, query);
    },
    getCustomer: ({ records, params }) => getById(records.customers, params.id),
    addFavourite: ({ records, params }) => {
      getById(records.customers, params.id).isFavourite = true;
    },
    removeFavourite: ({ records, params }) => {
      getById(records.customers, params.id).isFavourite = false;
    },
    listFollowUps: ({ records, params, query }) =>
      buildPage(
        records.followUps.filter((followUp) => followUp.customerId === params.id),
        query,
      ),
    createFollowUp: ({ records, user, params, body }) =>
      insertOnce(records.followUps, {
        ...body,
        nextDate: body.nextDate ?? null,
        customerId: getById(records.customers, params.id).id,
        userId: user.id,
        userName: user.name,
        createdAt: new Date().toISOString(),
      }),
  },
};
