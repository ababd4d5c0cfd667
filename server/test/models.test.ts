import { expect, it } from 'vitest';
import { createAdminClient, createDevice } from './support/factories.ts';

const admin = await createAdminClient();

it('creates the unknown model of a new device with default limits', async () => {
  await createDevice({ model: 'FS-11' });

  const response = await admin.get('/models');

  expect(response.body.items).toContainEqual(
    expect.objectContaining({ model: 'FS-11', highTempC: 105, ratedCurrentA: null }),
  );
});

it('resets the values that a replacement omits', async () => {
  await admin.put('/admin/models/PM-22').send({ ratedPowerKw: 22, highTempC: 95 });

  const response = await admin.put('/admin/models/PM-22').send({ ratedFlowM3PerMin: 3.6 });

  expect(response.body).toMatchObject({
    ratedFlowM3PerMin: 3.6,
    ratedPowerKw: null,
    highTempC: 105,
  });
});
