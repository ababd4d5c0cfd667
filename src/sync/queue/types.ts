import type { QueryKey } from '@tanstack/react-query';
import type { RootNavigation } from '../../navigation/types';
import type { FileStore } from '../../platform/fileStore';
import type { Problem } from '../../types/api';
import type { Attachment, UploadedAttachment } from '../../types/media';
import type { Presentation } from '../../types/presentation';
import type { OperationPayloads } from '../operations/registry';

export type OperationType = keyof OperationPayloads;

/** A write that the user made. It is stored as JSON, so a payload's shape is a stored format. */
export type Operation<Type extends OperationType = OperationType> = {
  [Key in Type]: { id: string; type: Key; payload: OperationPayloads[Key] };
}[Type];

/** The queue owns the files of `attachments` from the moment that `enqueue` resolves. */
export type NewOperation = Operation & { attachments?: Attachment[] };

export type Rejection = {
  /** 0 if no request was sent. */
  status: number;
  problem: Partial<Problem>;
  /** Set if the upload of this attachment failed, as opposed to the operation itself. */
  attachmentId?: string;
};

export type QueueEntry<Type extends OperationType = OperationType> = Operation<Type> & {
  sequenceNumber: number;
  createdAt: string;
  attachments: Attachment[];
  /** The server path of each finished upload, by attachment id. */
  uploadedPaths: Record<string, string>;
  /** Set if the server refused the operation. Only then can the entry be edited or discarded. */
  rejection: Rejection | null;
};

export type OperationDefinition<Payload> = {
  /** Entries with equal keys are sent in order, and a failure blocks only its own key. */
  getOrderingKey: (payload: Payload) => string;
  /** Must be idempotent: it is repeated whenever its outcome is unknown. */
  send: (payload: Payload, attachments: UploadedAttachment[]) => Promise<{ id: string }>;
  /** The query under which the record that `send` returns is cached. */
  getRecordQueryKey?: (payload: Payload) => QueryKey;
  /** The reference query that the operation outdates, and that is then downloaded again. */
  referenceQueryKey?: QueryKey;
  describe: (payload: Payload) => Presentation & { details: string };
  /** Returns the reason in the user's words, or undefined for the generic wording. */
  describeRejection?: (rejection: Rejection) => string | undefined;
  /** Opens the screen that corrects a rejected entry and enqueues it again under the same id. */
  openEditor: (navigation: RootNavigation, payload: Payload) => void;
  /** Deletes a draft that would outlive the entry. Called when the entry is sent or discarded. */
  deleteDraft?: (payload: Payload, files: FileStore) => Promise<void>;
};

export type OperationDefinitions<Payloads> = {
  [Type in keyof Payloads]: OperationDefinition<Payloads[Type]>;
};
