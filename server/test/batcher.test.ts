import { expect, it, vi } from 'vitest';
import { createBatcher } from '../src/database/batcher.ts';

const LIMITS = { maxConcurrency: 2, maxBatchSize: 3 };
const context = {};

const joinItems = async (_context, items) => items.join('');

it('combines simultaneous calls up to maxBatchSize', async () => {
  const joinBatched = createBatcher(joinItems, LIMITS);

  const results = await Promise.all(
    [['a'], ['b', 'c'], ['d']].map((items) => joinBatched(context, items)),
  );

  expect(results).toEqual(['abc', 'abc', 'd']);
});

it('serves a later call while an earlier batch is blocked', async () => {
  const operation = vi.fn(joinItems).mockReturnValueOnce(new Promise(() => undefined));
  const joinBatched = createBatcher(operation, LIMITS);
  void joinBatched(context, ['a']);
  await vi.waitUntil(() => operation.mock.calls.length === 1);

  expect(await joinBatched(context, ['b'])).toBe('b');
});

it('serves a later call after a batch has failed', async () => {
  const operation = vi.fn(joinItems).mockRejectedValueOnce(new Error('Connection terminated'));
  const joinBatched = createBatcher(operation, LIMITS);
  await expect(joinBatched(context, ['a'])).rejects.toThrow('Connection terminated');

  expect(await joinBatched(context, ['b'])).toBe('b');
});
