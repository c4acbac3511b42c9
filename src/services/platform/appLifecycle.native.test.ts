import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);
const STATES = [
  ['active', true],
  ['background', false],
] as const;

it.each(STATES)('maps the current state %s to isForeground %s', (state, expected) => {
  AppState.currentState = state;

  expect(appLifecycle.isForeground()).toBe(expected);
});

it.each(STATES)('reports a change to %s as isForeground %s', (state, expected) => {
  const listener = jest.fn();
  appLifecycle.onForegroundChange(listener);

  addEventListener.mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appLifecycle.onForegroundChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
