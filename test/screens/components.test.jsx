import { fireEvent, render, screen } from '@testing-library/react-native';
import AppText from '../../src/components/AppText';
import LineChart from '../../src/components/charts/LineChart';
import ErrorBoundary from '../../src/components/ErrorBoundary';
import { ServicesContext } from '../../src/hooks/useServices';
import { createFakePlatform } from '../fakes/fakePlatform';

test('LineChart shows the value under a finger', () => {
  const points = [400, 410, 425].map((y, x) => ({ x, y }));
  render(
    <LineChart
      summary="Price by week"
      series={[{ label: 'Steers', color: 'green', points }]}
      formatX={(x) => `Week ${x}`}
      formatY={(y) => `$${y}`}
    />,
  );
  fireEvent(screen.getByRole('img', { name: 'Price by week' }), 'responderMove', {
    nativeEvent: { locationX: 290 },
  });
  expect(screen.getByText('Steers: $425')).toBeOnTheScreen();
});

test('ErrorBoundary renders its children again after a reset', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getContent = jest.fn(() => {
    throw new Error('render failed');
  });
  const Content = () => <AppText>{getContent()}</AppText>;
  render(
    <ServicesContext value={createFakePlatform()}>
      <ErrorBoundary resetLabel="Go back" onReset={() => getContent.mockReturnValue('Recovered')}>
        <Content />
      </ErrorBoundary>
    </ServicesContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
