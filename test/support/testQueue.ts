import { QueryClient } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { createMemoryServer } from '../../dev/memoryServer/memoryServer';
import { buildCurrentUser } from '../../dev/memoryServer/resources/accountResource';
import { configureApiClient } from '../../src/services/apiClient';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createAttachment } from '../../src/sync/queue/attachmentFiles';
import { createEntrySender } from '../../src/sync/queue/entrySender';
import { openOfflineQueue } from '../../src/sync/queue/offlineQueue';
import { buildCapturedPhotos } from './defectRecords';
import { buildAccount, buildDevice } from './records';

export function throwNetworkError() {
  throw new AxiosError('Offline', AxiosError.ERR_NETWORK);
}

export function buildResponse(config, status, data) {
  return { status, statusText: '', headers: {}, config, data };
}

/**
 * Opens the real queue, without screens, against the in-memory server.
 *
 * @param handleRequest Receives each axios request and the server's adapter, and answers it.
 */
export function createTestQueue(
  handleRequest = (config, forwardRequest) => forwardRequest(config),
) {
  const server = createMemoryServer();
  const platform = createFakePlatform(server);
  const [account, device] = [buildAccount(), buildDevice()];
  Object.assign(server.records, { accounts: [account], devices: [device] });
  configureApiClient({
    ...platform.server,
    adapter: async (config) => handleRequest(config, server.adapter),
  });
  useSessionStore.setState({ session: { token: account.token, user: buildCurrentUser(account) } });

  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const openQueue = () => openOfflineQueue(account.id, createEntrySender(queryClient), platform);

  const phone = {
    server,
    device,
    files: platform.files,
    queue: openQueue(),
    getEntries: () => phone.queue.store.getState().entries,
    reopenQueue() {
      phone.queue.close();
      phone.queue = openQueue();
    },
    async buildDefectOperation({ photoCount = 0, id = crypto.randomUUID(), ...overrides } = {}) {
      const photos = buildCapturedPhotos(photoCount);
      const attachments = await Promise.all(
        photos.map((photo) => createAttachment(platform, photo)),
      );
      const createdAt = new Date().toISOString();
      const payload = { id, device, description: 'Oil leak', createdAt, ...overrides };
      return { id, type: 'createDefect', payload, attachments };
    },
    async enqueueDefect(options) {
      const operation = await phone.buildDefectOperation(options);
      await phone.queue.enqueue(operation);
      return operation;
    },
  };
  return phone;
}
