import { describe, expect, it } from 'vitest';
import { createSessionClient, createSignedInClient } from './support/factories.ts';
import { fillPathTemplate, operations } from './support/openapi.ts';
import { createClient } from './support/server.ts';
import { fleetGateway } from './support/telemetry.ts';

const ROLES = ['engineer', 'sales', 'inspector', 'admin'];

/** The operations, grouped by the callers that may use them. Written from the product rules. */
const EXPECTED_ACCESS = [
  { callers: ['anonymous', 'gateway', ...ROLES], operationIds: ['getHealth', 'signIn'] },
  {
    callers: ['gateway'],
    operationIds: ['ingestTelemetry', 'ingestTelegraf', 'ingestInverterParams'],
  },
  {
    callers: ROLES,
    operationIds: [
      ...['signOut', 'getCurrentUser', 'changePassword', 'getHomeSummary'],
      ...['listDevices', 'lookUpDevice', 'getDevice', 'getDeviceIndex', 'listModels'],
      ...['getTelemetry', 'listInverterParams', 'getMedia', 'getMediaThumbnail'],
      ...['listFaultCodes', 'listCommonFaults', 'listManuals', 'getManualFile'],
      ...['listNotifications', 'countUnreadNotifications'],
      ...['markNotificationRead', 'markAllNotificationsRead'],
    ],
  },
  {
    callers: ['engineer', 'sales', 'admin'],
    operationIds: [
      ...['listAlerts', 'countAlerts', 'getAlert', 'listNearbyDevices'],
      ...['getReportTemplate', 'listReports', 'getReport', 'getReportPdf'],
      ...['listOrders', 'getOrder', 'getPostTreatmentStock'],
    ],
  },
  {
    callers: ['engineer', 'inspector', 'admin'],
    operationIds: [
      ...['listDefects', 'countDefects', 'getDefect', 'createDefect', 'uploadMedia'],
      ...['getQualityChecklist', 'listQualityFiles', 'lookUpQualityFile'],
    ],
  },
  {
    callers: ['engineer', 'admin'],
    operationIds: [
      ...['acknowledgeAlert', 'getReportPrefill', 'submitReport'],
      ...['openOrder', 'startOrder', 'closeOrder'],
      ...['commissionDevice', 'listCommissioningCustomers', 'listCommissioningEngineers'],
    ],
  },
  {
    callers: ['sales', 'admin'],
    operationIds: [
      ...['listCustomers', 'getCustomer', 'addFavourite', 'removeFavourite'],
      ...['listFollowUps', 'createFollowUp', 'listFilings', 'createFiling', 'getMachineStock'],
    ],
  },
  {
    callers: ['inspector', 'admin'],
    operationIds: [
      ...['createQualityFile', 'addQualityPhoto', 'removeQualityPhoto'],
      ...['editQualityNote', 'completeQualityStage', 'reopenQualityStage'],
    ],
  },
  {
    callers: ['admin'],
    operationIds: [
      ...['createUser', 'listUsers', 'updateUser', 'createCustomer', 'updateCustomer'],
      ...['createDevice', 'updateDevice', 'replaceModel', 'importFile', 'sendNotice'],
      ...['createGateway', 'listGateways', 'revokeGateway', 'createManual', 'deleteManual'],
      ...['listAllFilings', 'approveFiling', 'rejectFiling'],
    ],
  },
];

const users = await Promise.all(
  ROLES.map(async (role) => (await createSignedInClient({ roles: [role] })).user),
);

/** Calls `operation` as each kind of caller. Sessions are new, because signOut revokes them. */
async function collectStatuses({ method, path }) {
  const clients = { anonymous: createClient(), gateway: fleetGateway };
  for (const user of users) clients[user.roles[0]] = await createSessionClient(user);

  const statuses = {};
  for (const [caller, client] of Object.entries(clients)) {
    const { status } = await client[method](fillPathTemplate(path, () => crypto.randomUUID()));
    statuses[caller] = [401, 403, 500].includes(status) ? status : 'allowed';
  }
  return statuses;
}

function buildExpectedStatuses(allowedCallers) {
  const deniedRoleStatus = allowedCallers.includes('admin') ? 403 : 401;
  return {
    anonymous: 401,
    gateway: 401,
    ...Object.fromEntries(ROLES.map((role) => [role, deniedRoleStatus])),
    ...Object.fromEntries(allowedCallers.map((caller) => [caller, 'allowed'])),
  };
}

it('lists the expected access of every operation in openapi.json exactly once', () => {
  const listedIds = EXPECTED_ACCESS.flatMap(({ operationIds }) => operationIds);

  expect(listedIds.toSorted()).toEqual(operations.map(({ operationId }) => operationId).toSorted());
});

describe.each(EXPECTED_ACCESS)('access for $callers', ({ callers, operationIds }) => {
  const groupOperations = operations.filter(({ operationId }) =>
    operationIds.includes(operationId),
  );

  it.each(groupOperations)('$method $path admits exactly these callers', async (operation) => {
    expect(await collectStatuses(operation)).toEqual(buildExpectedStatuses(callers));
  });
});
