import { Vibration } from 'react-native';

import { createFakeWatchLink } from '../../test/fakes/fakeWatchLink';
import { createWatchServices } from './createWatchServices';

jest.mock('expo-sensors', () => ({}));

it('plays a vibration pattern once, without repeating it', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  const services = createWatchServices(createFakeWatchLink().watchEnd);

  services.playVibration([0, 60, 100, 60]);

  expect(vibrate.mock.calls).toEqual([[[0, 60, 100, 60]]]);
});
