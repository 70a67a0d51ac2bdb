import type { QuickActionService } from '../quickActionService';

type LaunchOptions = {
  platform?: 'ios' | 'android';
  initial?: { id: string };
  bufferedShortcutId?: string;
};

/** Loads the service afresh, as a launch does. */
async function loadService({ platform = 'ios', initial, bufferedShortcutId }: LaunchOptions = {}) {
  const expoModule = { initial, setItems: jest.fn(), addListener: jest.fn() };
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  jest.doMock('expo-quick-actions', () => expoModule);
  jest.doMock('../../modules/ios-support', () => ({
    takeLaunchShortcutId: async () => bufferedShortcutId ?? null,
  }));

  const service: QuickActionService = jest.requireActual('./quickActionService').quickActionService;
  const [emitNativeEvent] = expoModule.addListener.mock.calls[0];
  return { service, emitNativeEvent, setItems: expoModule.setItems };
}

function collectActionIds(service: QuickActionService) {
  const actionIds: string[] = [];
  service.subscribe((actionId) => actionIds.push(actionId));
  return actionIds;
}

it('registers the shortcuts with SF Symbols on iOS', async () => {
  const { service, setItems } = await loadService({ platform: 'ios' });

  await service.registerActions();

  expect(setItems).toHaveBeenCalledWith([
    { id: 'addPerson', title: 'Add person', icon: 'symbol:person.badge.plus' },
    { id: 'todayEntry', title: 'Today’s entry', icon: 'symbol:book' },
    { id: 'search', title: 'Search', icon: 'symbol:magnifyingglass' },
  ]);
});

it('registers the shortcuts with resource names on Android', async () => {
  const { service, setItems } = await loadService({ platform: 'android' });

  await service.registerActions();

  expect(setItems).toHaveBeenCalledWith([
    { id: 'addPerson', title: 'Add person', icon: 'shortcut_add_person' },
    { id: 'todayEntry', title: 'Today’s entry', icon: 'shortcut_today_entry' },
    { id: 'search', title: 'Search', icon: 'shortcut_search' },
  ]);
});

it('resolves when Android rejects the registration', async () => {
  const { service, setItems } = await loadService({ platform: 'android' });
  setItems.mockRejectedValue(new Error('No current activity'));

  await expect(service.registerActions()).resolves.toBeUndefined();
});

it.each([
  ['the library', { initial: { id: 'search' } }],
  ['the local iOS module', { bufferedShortcutId: 'search' }],
  ['both', { initial: { id: 'search' }, bufferedShortcutId: 'search' }],
])('delivers one cold-start action when it is reported by %s', async (_source, options) => {
  const { service } = await loadService(options);

  expect(collectActionIds(service)).toEqual(['search']);
});

it('does not replay the cold-start action to a later listener', async () => {
  const { service } = await loadService({ initial: { id: 'search' } });
  const unsubscribe = service.subscribe(jest.fn());

  unsubscribe();

  expect(collectActionIds(service)).toEqual([]);
});

it('buffers the last action chosen while there is no listener', async () => {
  const { service, emitNativeEvent } = await loadService();

  emitNativeEvent({ id: 'search' });
  emitNativeEvent({ id: 'addPerson' });

  expect(collectActionIds(service)).toEqual(['addPerson']);
});

it('ignores an unknown shortcut id', async () => {
  const { service, emitNativeEvent } = await loadService();

  emitNativeEvent({ id: 'unknown' });

  expect(collectActionIds(service)).toEqual([]);
});
