import {expoKeepAwake} from './expoKeepAwake';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

test('activate takes a lock', async () => {
  await expoKeepAwake.activate();

  expect(mockActiveTags.size).toBe(1);
});

test('deactivate releases the lock that activate took', async () => {
  await expoKeepAwake.activate();

  await expoKeepAwake.deactivate();

  expect(mockActiveTags.size).toBe(0);
});
