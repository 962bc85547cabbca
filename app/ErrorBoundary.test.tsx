import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';

import { ServicesProvider } from '@/context/ServicesContext';
import { createTestServices } from '@/test/fakes/createTestServices';
import { pressControl } from '@/test/support/renderApp';

import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function Content({ getText }) {
  return <Text>{getText()}</Text>;
}

function renderBoundary(getText) {
  render(
    <ServicesProvider services={createTestServices()}>
      <ErrorBoundary>
        <Content getText={getText} />
      </ErrorBoundary>
    </ServicesProvider>,
  );
}

function throwRenderError() {
  throw new TypeError('circle is undefined');
}

beforeEach(() => {
  SplashScreen.hide.mockClear();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => console.error.mockRestore());

it('renders its children while they do not throw', () => {
  renderBoundary(() => 'Home Times');

  expect(screen.getByText('Home Times')).toBeOnTheScreen();
});

it('shows the error screen when a child throws', () => {
  renderBoundary(throwRenderError);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('does not show the technical message of the error', () => {
  renderBoundary(throwRenderError);

  expect(screen.queryByText(/circle is undefined/)).toBeNull();
});

it('hides the splash screen when a child throws', () => {
  renderBoundary(throwRenderError);

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it('renders its children again after a successful retry', async () => {
  const getText = jest.fn(throwRenderError);
  renderBoundary(getText);
  getText.mockImplementation(() => 'Home Times');

  await pressControl('Try again');

  expect(screen.getByText('Home Times')).toBeOnTheScreen();
});

it('offers another retry after a failed retry', async () => {
  renderBoundary(throwRenderError);

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
