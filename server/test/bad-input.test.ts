import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildInputArbitrary } from './support/arbitrary-input.ts';
import { createAdminClient } from './support/factories.ts';
import { buildPhoto, buildVideo } from './support/media.ts';
import { fillPathTemplate, operations, requiresGatewayToken } from './support/openapi.ts';
import { ACCOUNT_PHONE, createPopulatedAccount } from './support/populated-account.ts';
import { buildAnswers } from './support/reports.ts';
import { fleetGateway } from './support/telemetry.ts';

const PROPERTY_OPTIONS = {
  seed: Number(process.env.INPUT_SEED ?? 1),
  numRuns: Number(process.env.INPUT_COUNT ?? 60),
  endOnFailure: true,
};
const TIMEOUT_MS = 60_000 + 200 * PROPERTY_OPTIONS.numRuns;

const MALFORMED_BODIES = {
  empty: '',
  'truncated JSON': '{"id":',
  'a JSON scalar': 'null',
  'deeply nested arrays': '['.repeat(100_000) + ']'.repeat(100_000),
  'deeply nested objects': '{"answers":'.repeat(20_000) + '1' + '}'.repeat(20_000),
  'deeply nested samples': `{"samples":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
  'NUL bytes': '\0'.repeat(100),
  'an oversized string': JSON.stringify({ note: 'x'.repeat(12_000_000) }),
};

const { engineer, customer, device, ids } = await createPopulatedAccount();

const KNOWN_VALUES = {
  deviceId: device.id,
  customerId: customer.id,
  responsibleEngineerId: engineer.user.id,
  phone: ACCOUNT_PHONE,
  contactPhone: ACCOUNT_PHONE,
  answers: buildAnswers(),
};
const KNOWN_DEVICE_CODES = { serialNo: device.serialNo, qrCode: device.qrCode };

const VALID_FILES = [
  await buildPhoto(),
  await buildVideo(),
  Buffer.from('%PDF-1.7\n%%EOF'),
  Buffer.from('PK\x03\x04'),
  Buffer.from('serialNo,model,companyName,code,title\nA-1,PM-75,Acme,E1,Trip\n'),
];

/** A valid file, cut off anywhere and followed by random bytes. */
const damagedFileArbitrary = fc
  .tuple(fc.constantFrom(...VALID_FILES), fc.nat(2000), fc.uint8Array())
  .map(([file, byteCount, suffix]) => Buffer.concat([file.subarray(0, byteCount), suffix]));

function buildParameterSchema({ parameters }, location) {
  const selected = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(selected.map(({ name, schema }) => [name, schema])),
    required: selected.filter(({ required }) => required).map(({ name }) => name),
  };
}

function buildRequestArbitrary(operation) {
  const params = buildParameterSchema(operation, 'path');
  const existingId = ids[/([\w-]+)\/\{id\}/.exec(operation.path)?.[1]];
  if (existingId) params.properties.id = { anyOf: [{ enum: [existingId] }, params.properties.id] };

  const [content] = Object.values(operation.requestBody?.content ?? {});
  const properties = {
    params,
    query: buildParameterSchema(operation, 'query'),
    body: content?.schema ?? { type: 'object' },
  };
  const knownValues = {
    ...KNOWN_VALUES,
    ...(!operation.path.startsWith('/admin') && KNOWN_DEVICE_CODES),
  };
  return buildInputArbitrary(
    { type: 'object', properties, required: Object.keys(properties) },
    knownValues,
  );
}

async function startRequest(operation, getPathValue, query = {}) {
  const client = requiresGatewayToken(operation) ? fleetGateway : await createAdminClient();
  return {
    request: client[operation.method](
      `${fillPathTemplate(operation.path, getPathValue)}?${new URLSearchParams(query)}`,
    ),
  };
}

async function sendInput(operation, { params, query, body }, file) {
  const { request } = await startRequest(operation, (name) => params[name], query);
  if (!operation.requestBody) return request;
  if (operation.requestBody.content['application/json']) return request.send(body);

  const { file: _generatedFile, ...fields } = body;
  for (const [name, value] of Object.entries(fields)) request.field(name, String(value));
  return request.attach('file', file, 'upload');
}

it.each(operations)(
  '$method $path answers generated input without a server error',
  async (operation) => {
    const property = fc.asyncProperty(
      buildRequestArbitrary(operation),
      damagedFileArbitrary,
      async (input, file) => {
        expect((await sendInput(operation, input, file)).status).toBeLessThan(500);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  },
  TIMEOUT_MS,
);

it.each(operations.filter(({ requestBody }) => requestBody))(
  '$method $path answers malformed bodies without a server error',
  async (operation) => {
    const [mediaType] = Object.keys(operation.requestBody.content);

    for (const [description, body] of Object.entries(MALFORMED_BODIES)) {
      const { request } = await startRequest(operation, (name) =>
        name === 'kind' ? 'devices' : device.id,
      );
      const response = await request.type(`${mediaType}; boundary=x`).serialize(String).send(body);

      expect(response.status, description).toBeLessThan(500);
    }
  },
);
