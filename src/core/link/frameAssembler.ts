import type { Frame } from './frames';

/** A message with a lost frame never completes, so the oldest partial message is evicted. */
export const MAX_PARTIAL_MESSAGE_COUNT = 4;
const MAX_COMPLETED_ID_COUNT = 500;

interface FrameAssembler {
  /** Returns the message's text when frame completes it; otherwise, and for a repeat, null. */
  addFrame(frame: Frame): string | null;
}

function evictOldestKey(collection: Set<string> | Map<string, unknown>, maxSize: number): void {
  if (collection.size <= maxSize) return;
  const [oldestKey] = collection.keys();
  if (oldestKey !== undefined) collection.delete(oldestKey);
}

export function createFrameAssembler(): FrameAssembler {
  const bodiesByMessageId = new Map<string, (string | null)[]>();
  const completedMessageIds = new Set<string>();

  return {
    addFrame({ messageId, frameIndex, frameCount, body }) {
      if (completedMessageIds.has(messageId)) return null;

      const bodies =
        bodiesByMessageId.get(messageId) ?? Array<string | null>(frameCount).fill(null);
      bodies[frameIndex] = body;
      if (bodies.includes(null)) {
        bodiesByMessageId.set(messageId, bodies);
        evictOldestKey(bodiesByMessageId, MAX_PARTIAL_MESSAGE_COUNT);
        return null;
      }

      bodiesByMessageId.delete(messageId);
      completedMessageIds.add(messageId);
      evictOldestKey(completedMessageIds, MAX_COMPLETED_ID_COUNT);
      return bodies.join('');
    },
  };
}
