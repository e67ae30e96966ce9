import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@dev/testing/render-with-providers';

import { SyncStatusStrip } from './SyncStatusStrip';

it('is absent when online with nothing to sync', () => {
  renderWithProviders(<SyncStatusStrip isOffline={false} unsyncedCount={0} />);

  expect(screen.queryByRole('status')).toBeNull();
});

it.each([
  { isOffline: true, unsyncedCount: 0, expected: 'Offline · You can keep practising' },
  { isOffline: true, unsyncedCount: 5, expected: 'Offline · 5 results to sync' },
  { isOffline: false, unsyncedCount: 1, expected: '1 result to sync' },
])('shows "$expected"', ({ expected, ...props }) => {
  renderWithProviders(<SyncStatusStrip {...props} />);

  expect(screen.getByRole('status')).toHaveTextContent(expected);
});
