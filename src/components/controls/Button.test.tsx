import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@dev/testing/render-with-providers';

import { Button } from './Button';

it('calls onPress without the press event', () => {
  const onPress = jest.fn();
  renderWithProviders(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });

  expect(onPress).toHaveBeenCalledWith();
});

it.each([{ loading: true }, { disabled: true }])('ignores a press with %o', async (props) => {
  const onPress = jest.fn();
  renderWithProviders(<Button label="Save" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
