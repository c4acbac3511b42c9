/** 2.5 s at 800 Hz, which covers the longest movement and the pose before it. */
const CAPACITY = 2048;

export interface SampleHistory<Entry> {
  /** Returns the entry for timeMs, to be filled in. A full history reuses its oldest entry. */
  appendEntry(timeMs: number): Entry;
  /** Returns the entries from startMs to endMs inclusive, oldest first. */
  listEntries(startMs: number, endMs: number): Entry[];
  /** Returns the latest entry at or before timeMs. */
  findEntry(timeMs: number): Entry | undefined;
  clearEntries(): void;
}

/** A ring buffer that allocates nothing once it is full. Timestamps must increase. */
export function createSampleHistory<Entry extends { timeMs: number }>(
  createEntry: () => Entry,
): SampleHistory<Entry> {
  const entries: Entry[] = [];
  let appendedCount = 0;

  function getOldestIndex(): number {
    return Math.max(0, appendedCount - CAPACITY);
  }

  /** Returns the index of the first entry after timeMs, by binary search. */
  function findIndexAfter(timeMs: number): number {
    let lowIndex = getOldestIndex();
    let highIndex = appendedCount;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      const entry = entries[middleIndex % CAPACITY];
      if (entry && entry.timeMs <= timeMs) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }

  return {
    appendEntry(timeMs) {
      const entry = (entries[appendedCount % CAPACITY] ??= createEntry());
      appendedCount += 1;
      entry.timeMs = timeMs;
      return entry;
    },
    listEntries(startMs, endMs) {
      const oldestIndex = getOldestIndex();
      const matches: Entry[] = [];
      for (let index = findIndexAfter(endMs) - 1; index >= oldestIndex; index -= 1) {
        const entry = entries[index % CAPACITY];
        if (!entry || entry.timeMs < startMs) break;
        matches.push(entry);
      }
      return matches.reverse();
    },
    findEntry(timeMs) {
      const index = findIndexAfter(timeMs) - 1;
      return index < getOldestIndex() ? undefined : entries[index % CAPACITY];
    },
    clearEntries() {
      appendedCount = 0;
    },
  };
}
