import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { createContext } from 'react';
import { DeviceEventEmitter } from 'react-native';

import { renderComponent } from '../../test/harness/renderComponent';
import { ConfirmDialog } from './ConfirmDialog';
import { OptionSheet } from './OptionSheet';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

function pressAndroidBack(overlayTitle: string) {
  fireEvent(screen.getByLabelText(overlayTitle), 'requestClose');
}

describe('Sheet', () => {
  const NameContext = createContext('default value');

  function renderSheet(isOpen: boolean) {
    const onClose = jest.fn();
    renderComponent(
      <NameContext value="Floor lamp">
        <Sheet isOpen={isOpen} title="Point now" onClose={onClose}>
          <NameContext.Consumer>{(name) => <Text>{name}</Text>}</NameContext.Consumer>
        </Sheet>
      </NameContext>,
    );
    return { onClose };
  }

  it('is absent from the tree while closed', () => {
    renderSheet(false);

    expect(screen.queryByText('Point now', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the React context of its parent', () => {
    renderSheet(true);

    expect(screen.getByText('Floor lamp')).toBeOnTheScreen();
  });

  it('closes on Android back', () => {
    const { onClose } = renderSheet(true);

    pressAndroidBack('Point now');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes through a button', () => {
    const { onClose } = renderSheet(true);

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('OptionSheet', () => {
  function renderOptionSheet(value?: string | null) {
    const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
    const options = [
      { value: null, label: 'No room' },
      { value: 'kitchen', label: 'Kitchen' },
    ];
    renderComponent(
      <OptionSheet isOpen title="Room" options={options} value={value} {...handlers} />,
    );
    return handlers;
  }

  it('checks the option of the current value, also when that is null', () => {
    renderOptionSheet(null);

    expect(screen.getByRole('radio', { name: 'No room' })).toBeChecked();
  });

  it('shows buttons when there is no current value', () => {
    renderOptionSheet();

    expect(screen.getByRole('button', { name: 'Kitchen' })).toBeOnTheScreen();
  });

  it('reports the pressed option', () => {
    const { onSelect } = renderOptionSheet(null);

    fireEvent.press(screen.getByRole('radio', { name: 'Kitchen' }));

    expect(onSelect).toHaveBeenCalledWith('kitchen');
  });
});

describe('ConfirmDialog', () => {
  it('cancels on Android back', () => {
    const onCancel = jest.fn();
    renderComponent(
      <ConfirmDialog
        isOpen
        title="Delete Kitchen?"
        message="Its devices become unassigned."
        confirmLabel="Delete"
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />,
    );

    pressAndroidBack('Delete Kitchen?');

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('useBottomInset', () => {
  function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide') {
    act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 280 } }));
  }

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  it('includes a keyboard that opens', () => {
    const { result } = renderHook(useBottomInset);

    emitKeyboardEvent('keyboardDidShow');

    expect(result.current).toBe(280);
  });

  it('includes a keyboard that was open before mounting', () => {
    emitKeyboardEvent('keyboardDidShow');

    const { result } = renderHook(useBottomInset);

    expect(result.current).toBe(280);
  });

  it('excludes a keyboard that has closed', () => {
    const { result } = renderHook(useBottomInset);
    emitKeyboardEvent('keyboardDidShow');

    emitKeyboardEvent('keyboardDidHide');

    expect(result.current).toBe(0);
  });
});
