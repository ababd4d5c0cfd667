import type {
  ApiBody,
  ApiQuery,
  ApiResponse,
  CurrentUser,
  OperationId,
  operations,
} from '../../src/types/api';
import type { MemoryRecords } from './resources/registry';

export type HandlerInput<Id extends OperationId> = {
  records: MemoryRecords;
  user: CurrentUser;
  params: operations[Id]['parameters']['path'];
  query: ApiQuery<Id>;
  body: ApiBody<Id>;
  /** The body of a multipart request. */
  formData: FormData;
};

export type Handlers = { [Id in OperationId]?: (input: HandlerInput<Id>) => ApiResponse<Id> };

/** One module's records and routes. Handlers store and return records; the rules are the real server's. */
export type MemoryResource<Records> = { createRecords: () => Records; handlers: Handlers };
