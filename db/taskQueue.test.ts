import { setImmediate } from 'node:timers/promises';

import { createTaskQueue } from './taskQueue';

it('starts a task only after the previous one has settled', async () => {
  const enqueueTask = createTaskQueue();
  const events: string[] = [];

  await Promise.all([
    enqueueTask(() => setImmediate().then(() => events.push('first ended'))),
    enqueueTask(async () => events.push('second started')),
  ]);

  expect(events).toEqual(['first ended', 'second started']);
});

it('rejects only the task that failed', async () => {
  const enqueueTask = createTaskQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('Task failed'))),
    enqueueTask(async () => 'second'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled', value: 'second' }]);
});
