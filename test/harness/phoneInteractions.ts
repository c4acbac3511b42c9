import { act, fireEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { RenderedApps } from './renderApps';

/** Covers the watch's countdown and its second of stillness. */
export const CAPTURE_DURATION_MS = 5_000;

export async function pressControl(
  { phone, advanceTime }: RenderedApps,
  role: string,
  name: string | RegExp,
) {
  fireEvent.press(phone.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(apps: RenderedApps, name: string | RegExp) {
  return pressControl(apps, 'button', name);
}

export async function typeSliderValue(apps: RenderedApps, label: string, text: string) {
  await pressButton(apps, new RegExp(`^${label}:`));
  // The slider and the text field of its dialog have the same label.
  fireEvent.changeText(apps.phone.getAllByLabelText(label).at(-1)!, text);
  await pressButton(apps, 'Set');
}

export async function performDrag(
  { advanceTime }: RenderedApps,
  gestureTestId: string,
  { x, y }: { x: number; y: number },
) {
  const translation = { translationX: x, translationY: y };
  act(() => {
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      translation,
      { state: State.END, ...translation },
    ]);
  });
  await advanceTime(0);
}
