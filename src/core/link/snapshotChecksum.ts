import { homeSchema, type Home } from '../model/home';
import type { Snapshot } from './snapshot';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** A Home is immutable and is most of a snapshot, so each one is hashed once. */
const checksumsByHome = new WeakMap<Home, string>();

/** Returns the 32-bit FNV-1a hash of the JSON form of value. */
function hashJson(value: unknown): string {
  const text = JSON.stringify(value);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}

export function getSnapshotChecksum(snapshot: Snapshot): string {
  // Parsing fixes the key order, so a home has the same checksum after it is read from storage.
  const homeChecksum =
    checksumsByHome.get(snapshot.home) ?? hashJson(homeSchema.parse(snapshot.home));
  checksumsByHome.set(snapshot.home, homeChecksum);
  return hashJson({ ...snapshot, home: homeChecksum });
}
