import { isExternalActivityRunning, runExternalActivity } from './externalActivity';

it('ends the activity when its task rejects', async () => {
  const result = runExternalActivity(() => Promise.reject(new Error('Picker cancelled')));

  await expect(result).rejects.toThrow('Picker cancelled');
  expect(isExternalActivityRunning()).toBe(false);
});

it('keeps the outer activity running after a nested one ends', async () => {
  const wasRunning = await runExternalActivity(async () => {
    await runExternalActivity(async () => undefined);
    return isExternalActivityRunning();
  });

  expect(wasRunning).toBe(true);
});
