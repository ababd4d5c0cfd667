import { createFollowUp } from '../../services/customerService';
import type { NewFollowUp } from '../../types/api';
import { joinDetails } from '../../utils/text';
import type { OperationDefinitions } from '../queue/types';

export type FollowUpPayloads = {
  /** Holds `companyName`, so that the entry stays readable after the customer is reassigned. */
  createFollowUp: { customerId: string; companyName: string; followUp: Required<NewFollowUp> };
};

export const followUpOperations: OperationDefinitions<FollowUpPayloads> = {
  createFollowUp: {
    // Of two follow-ups with one date, the one that arrives later sets the next action.
    getOrderingKey: ({ customerId }) => `customer:${customerId}`,
    send: ({ customerId, followUp }) => createFollowUp(customerId, followUp),
    describe: ({ companyName, followUp }) => ({
      label: 'Follow-up',
      details: joinDetails(companyName, followUp.note),
      icon: 'chatbubble-ellipses',
      tone: 'violet',
    }),
    describeRejection: ({ status, problem }) => {
      if (status === 404) return 'This customer is no longer assigned to you.';
      const hasFutureDate = problem.errors?.some(({ path }) => path === 'date');
      return hasFutureDate ? "The date is in the future. Check your phone's clock." : undefined;
    },
    openEditor: (navigation, { customerId, followUp }) =>
      navigation.navigate('FollowUpForm', { customerId, followUpId: followUp.id }),
  },
};
