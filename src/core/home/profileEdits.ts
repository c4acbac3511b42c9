import type { GestureProfile } from '../model/gestureProfile';
import type { Home } from '../model/home';
import type { GestureKind } from '../model/trigger';

export function removeProfile(home: Home, kind: GestureKind): Home {
  return { ...home, profiles: home.profiles.filter((profile) => profile.kind !== kind) };
}

/** Adds profile, in place of an earlier profile of its kind. */
export function setProfile(home: Home, profile: GestureProfile): Home {
  return { ...home, profiles: [...removeProfile(home, profile.kind).profiles, profile] };
}
