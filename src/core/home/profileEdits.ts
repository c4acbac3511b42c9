import type { GestureProfile } from '../model/gestureProfile';
import type { Home } from '../model/home';
import type { GestureKind } from '../model/trigger';

export function deleteProfile(home: Home, kind: GestureKind): Home {
  return { ...home, profiles: home.profiles.filter((profile) => profile.kind !== kind) };
}

/** Adds profile, in place of an earlier profile of its kind. */
export function setProfile(home: Home, profile: GestureProfile): Home {
  return { ...home, profiles: [...deleteProfile(home, profile.kind).profiles, profile] };
}
