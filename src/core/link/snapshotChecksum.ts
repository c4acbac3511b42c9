import type { Snapshot } from './snapshot';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/**
 * Returns the 32-bit FNV-1a hash of snapshot. homeSaveId stands in for snapshot.home, so the cost
 * does not grow with the home.
 */
export function getSnapshotChecksum(snapshot: Snapshot, homeSaveId: string | null): string {
  const text = JSON.stringify({ ...snapshot, home: homeSaveId });
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}
