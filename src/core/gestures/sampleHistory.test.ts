import { createSampleHistory } from './sampleHistory';

function createFilledHistory(entryCount: number) {
  const createEntry = jest.fn(() => ({ timeMs: 0 }));
  const history = createSampleHistory(createEntry);
  for (let index = 0; index < entryCount; index += 1) history.appendEntry(10 * index);
  return { history, createEntry };
}

it('lists an inclusive range, oldest first', () => {
  const { history } = createFilledHistory(10);

  expect(history.listEntries(20, 40)).toEqual([{ timeMs: 20 }, { timeMs: 30 }, { timeMs: 40 }]);
});

it('finds the latest entry before a time after the buffer has wrapped', () => {
  const { history } = createFilledHistory(5000);

  expect(history.findEntry(45_005)).toEqual({ timeMs: 45_000 });
});

it('finds nothing before its oldest entry', () => {
  const { history } = createFilledHistory(5000);

  expect(history.findEntry(100)).toBeUndefined();
});

it('stops allocating once it is full', () => {
  const { history, createEntry } = createFilledHistory(5000);
  createEntry.mockClear();

  history.appendEntry(50_000);

  expect(createEntry).not.toHaveBeenCalled();
});
