import { fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '../../components/Text';
import { LanguageProvider } from '../../i18n/LanguageProvider';
import { WatchErrorBoundary } from './WatchErrorBoundary';

it('renders its children again after Try again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) throw new Error('Render failure');
    return <Text>Recovered</Text>;
  }
  render(
    <LanguageProvider language="en">
      <WatchErrorBoundary>
        <Child />
      </WatchErrorBoundary>
    </LanguageProvider>,
  );
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
