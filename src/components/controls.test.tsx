import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderComponent } from '../../test/harness/renderComponent';
import { Button } from './Button';
import { Checkbox } from './Checkbox';
import { SearchField } from './SearchField';
import { SwipeableRow } from './SwipeableRow';
import { Text } from './Text';
import { TextField } from './TextField';
import { TickSlider } from './TickSlider';

async function dragHorizontally(gestureTestId: string, translationX: number) {
  const events = [{ translationX: 0 }, { translationX: 0 }, { translationX }, { translationX }];
  await act(async () => fireGestureHandler(getByGestureTestId(gestureTestId), events));
}

describe('Button', () => {
  it.each([{ isLoading: true }, { isDisabled: true }])('ignores a press with %j', (props) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('Checkbox', () => {
  it('reports a press on an unchecked box as checked', () => {
    const onChange = jest.fn();
    renderComponent(<Checkbox label="Kitchen" isChecked={false} onChange={onChange} />);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Kitchen' }));

    expect(onChange).toHaveBeenCalledWith(true);
  });
});

describe('TextField', () => {
  it('gives its error to screen readers in place of the hint', () => {
    renderComponent(
      <TextField label="Name" hint="Up to 40 letters" errorMessage="Enter a name." />,
    );

    expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', 'Enter a name.');
  });
});

describe('SearchField', () => {
  it('clears its text through a button', () => {
    const onChangeText = jest.fn();
    renderComponent(<SearchField label="Search" value="lamp" onChangeText={onChangeText} />);

    fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});

describe('TickSlider', () => {
  /** Renders a value of 30 on a track where 2 dp equal one step. */
  function renderSlider() {
    const onChange = jest.fn();
    const { playHaptic } = renderComponent(
      <TickSlider
        label="Zone width"
        value={30}
        min={10}
        max={90}
        formatValue={(value) => `${value}°`}
        onChange={onChange}
      />,
    );
    fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 160 } } });
    return { onChange, playHaptic };
  }

  function typeValue(text: string) {
    fireEvent.press(screen.getByRole('button', { name: 'Zone width: 30°. Type a value' }));
    fireEvent.changeText(screen.getByDisplayValue('30'), text);
    fireEvent.press(screen.getByRole('button', { name: 'Set' }));
  }

  it('moves relative to its value during a drag', async () => {
    const { onChange } = renderSlider();

    await dragHorizontally('Zone width', 20);

    expect(onChange).toHaveBeenLastCalledWith(40);
  });

  it('plays a haptic when a drag reaches a multiple of five', async () => {
    const { playHaptic } = renderSlider();

    await dragHorizontally('Zone width', 10);

    expect(playHaptic).toHaveBeenCalledWith('drag_step');
  });

  it('plays no haptic between multiples of five', async () => {
    const { playHaptic } = renderSlider();

    await dragHorizontally('Zone width', 8);

    expect(playHaptic).not.toHaveBeenCalled();
  });

  it.each([
    ['increment', 31],
    ['decrement', 29],
  ])('applies the screen reader action %s', (actionName, expected) => {
    const { onChange } = renderSlider();

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  it('accepts a typed value', () => {
    const { onChange } = renderSlider();

    typeValue('45°');

    expect(onChange).toHaveBeenCalledWith(45);
  });

  it.each(['91', 'wide', ''])('refuses the typed value %j and names the range', (text) => {
    const { onChange } = renderSlider();

    typeValue(text);

    expect(screen.getByText('Enter a number from 10° to 90°.')).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('SwipeableRow', () => {
  it.each([
    [-40, 0],
    [-120, 1],
  ])('after a swipe of %d dp calls onAction %d times', async (translationX, expectedCallCount) => {
    const onAction = jest.fn();
    renderComponent(
      <SwipeableRow actionLabel="Delete" onAction={onAction} gestureTestId="kitchen">
        <Text>Kitchen</Text>
      </SwipeableRow>,
    );

    await dragHorizontally('kitchen', translationX);

    expect(onAction).toHaveBeenCalledTimes(expectedCallCount);
  });
});
