import type { operations } from './api.generated';

export type * from './api.generated';

export type OperationId = keyof operations;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : void;
type Responses<Id extends OperationId> = operations[Id]['responses'];

export type ApiQuery<Id extends OperationId> = NonNullable<operations[Id]['parameters']['query']>;
export type ApiBody<Id extends OperationId> = JsonContent<operations[Id]['requestBody']>;
export type ApiResponse<Id extends OperationId> = JsonContent<
  Responses<Id>[Exclude<keyof Responses<Id>, 'default'>]
>;

export type Page<Item> = Omit<ApiResponse<'listDevices'>, 'items'> & { items: Item[] };
