import { createAutosaver } from './autosaver';

beforeEach(() => jest.useFakeTimers());

function createTestAutosaver() {
  const saveValue = jest.fn(async (_value: { text: string }) => {});
  return { saveValue, autosaver: createAutosaver(saveValue) };
}

it('saves within every 2 seconds of continuous typing', async () => {
  const { autosaver, saveValue } = createTestAutosaver();

  for (let elapsedMs = 0; elapsedMs < 6000; elapsedMs += 100) {
    autosaver.scheduleSave({ text: `${elapsedMs}` });
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(saveValue.mock.calls.map(([{ text }]) => text)).toEqual(['1400', '2900', '4400', '5900']);
});

it('does not save a value again after flushing it', async () => {
  const { autosaver, saveValue } = createTestAutosaver();
  autosaver.scheduleSave({ text: 'Lunch' });

  await autosaver.flushChanges();
  await autosaver.flushChanges();
  await jest.runAllTimersAsync();

  expect(saveValue).toHaveBeenCalledTimes(1);
});

it('stays pending if the value changed during a save', async () => {
  const { autosaver } = createTestAutosaver();
  autosaver.scheduleSave({ text: 'Lun' });

  const flush = autosaver.flushChanges();
  autosaver.scheduleSave({ text: 'Lunch' });
  await flush;

  expect(autosaver.getState()).toEqual({ status: 'pending' });
});

it('notifies subscribers once for a burst of changes', () => {
  const { autosaver } = createTestAutosaver();
  const listener = jest.fn();
  autosaver.subscribe(listener);

  ['L', 'Lu', 'Lun'].forEach((text) => autosaver.scheduleSave({ text }));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('keeps reporting a failure while the value changes', async () => {
  const { autosaver, saveValue } = createTestAutosaver();
  const error = new Error('Injected failure');
  saveValue.mockRejectedValueOnce(error);
  autosaver.scheduleSave({ text: 'Lun' });
  await autosaver.flushChanges();

  autosaver.scheduleSave({ text: 'Lunch' });

  expect(autosaver.getState()).toEqual({ status: 'failed', error });
});

it('keeps the value of a failed save for the next flush', async () => {
  const { autosaver, saveValue } = createTestAutosaver();
  saveValue.mockRejectedValueOnce(new Error('Injected failure'));
  autosaver.scheduleSave({ text: 'Lunch' });

  await autosaver.flushChanges();
  await autosaver.flushChanges();

  expect(saveValue).toHaveBeenNthCalledWith(2, { text: 'Lunch' });
});

it('never saves a discarded value', async () => {
  const { autosaver, saveValue } = createTestAutosaver();
  autosaver.scheduleSave({ text: 'Lunch' });

  autosaver.discardChanges();
  await jest.runAllTimersAsync();
  await autosaver.flushChanges();

  expect(saveValue).not.toHaveBeenCalled();
});

it('reports no failure if an overlapping flush has already saved the value', async () => {
  const { autosaver, saveValue } = createTestAutosaver();
  saveValue.mockResolvedValueOnce().mockRejectedValueOnce(new Error('Injected failure'));
  autosaver.scheduleSave({ text: 'Lunch' });

  await Promise.all([autosaver.flushChanges(), autosaver.flushChanges()]);

  expect(autosaver.getState()).toEqual({ status: 'saved' });
});
