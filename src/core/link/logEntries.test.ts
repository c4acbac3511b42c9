import { createLogEntry, TIMESTAMP } from '../../../test/fixtures/factories';
import { MAX_LOG_ENTRY_COUNT } from '../model/limits';
import { convertToPhoneClock, mergeLogEntries } from './logEntries';

const createEntryAt = (timeMs: number) => createLogEntry({ at: new Date(timeMs).toISOString() });

it('interleaves added entries by time, newest first', () => {
  const [newest, middle, oldest] = [
    createEntryAt(3_000),
    createEntryAt(2_000),
    createEntryAt(1_000),
  ];

  expect(mergeLogEntries([newest, oldest], [middle])).toEqual([newest, middle, oldest]);
});

it('keeps the first version of an entry that is added twice', () => {
  const entry = createEntryAt(1_000);

  expect(mergeLogEntries([entry], [{ ...entry, at: TIMESTAMP }])).toEqual([entry]);
});

it('drops the oldest entry of a full log', () => {
  const entries = Array.from({ length: MAX_LOG_ENTRY_COUNT }, () => createEntryAt(2_000));

  expect(mergeLogEntries([createEntryAt(1_000)], entries)).toEqual(entries);
});

it('dates an entry at the present when the watch clock has been set back', () => {
  const entry = convertToPhoneClock(createEntryAt(9_000), 1_000, Date.parse(TIMESTAMP));

  expect(entry.at).toBe(TIMESTAMP);
});
