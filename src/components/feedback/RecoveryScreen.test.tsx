import { Slot } from 'expo-router';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { RecoveryScreen, Text } from '@/components';
import { createTestProviders } from '@dev/testing/render-with-providers';

afterEach(() => jest.restoreAllMocks());

it('renders the route again after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Route = jest.fn(() => {
    throw new Error('Render failed');
  });
  renderRouter(
    { _layout: { default: () => <Slot />, ErrorBoundary: RecoveryScreen }, index: Route },
    { wrapper: createTestProviders() },
  );
  Route.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
