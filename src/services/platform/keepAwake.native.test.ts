import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { setKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake');

function recordNativeCalls() {
  const calls: string[] = [];
  jest
    .mocked(activateKeepAwakeAsync)
    .mockImplementation(async (tag) => void calls.push(`activate ${tag}`));
  jest
    .mocked(deactivateKeepAwake)
    .mockImplementation(async (tag) => void calls.push(`deactivate ${tag}`));
  return calls;
}

it('releases a tag that a destroyed activity left before activating it', () => {
  const calls = recordNativeCalls();

  setKeepAwake(true);

  expect(calls).toEqual(['deactivate tino', 'activate tino']);
});

it('releases the tag when disabled', () => {
  const calls = recordNativeCalls();

  setKeepAwake(false);

  expect(calls).toEqual(['deactivate tino']);
});

it('activates even when the release fails', () => {
  const calls = recordNativeCalls();
  jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(new Error('MissingActivity'));

  setKeepAwake(true);

  expect(calls).toEqual(['activate tino']);
});
