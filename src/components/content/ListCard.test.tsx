import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@dev/testing/render-with-providers';

import { ListCard } from './ListCard';

it.each([
  { locked: false, expectedCallCount: 1 },
  { locked: true, expectedCallCount: 0 },
])(
  'calls onPress $expectedCallCount times when locked is $locked',
  async ({ locked, expectedCallCount }) => {
    const onPress = jest.fn();
    renderWithProviders(<ListCard title="Rockfall" locked={locked} onPress={onPress} />);

    await userEvent.press(screen.getByText('Rockfall'));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
