import type { CustomerFilter, CustomerOverview, FollowUp } from '../../../src/types/api';
import { getToday } from '../../../src/utils/dates';
import { insertOnce } from '../insertOnce';
import { buildPage, getById, matchesSearch } from '../responses';
import type { MemoryResource } from '../types';

export type CustomerRecords = { customers: CustomerOverview[]; followUps: FollowUp[] };

const CUSTOMER_FILTERS: Record<CustomerFilter, (customer: CustomerOverview) => boolean> = {
  favourites: ({ isFavourite }) => isFavourite,
  follow_up_due: ({ nextActionDate }) => nextActionDate !== null && nextActionDate <= getToday(),
};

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
