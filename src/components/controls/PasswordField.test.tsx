import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@dev/testing/render-with-providers';

import { PasswordField } from './PasswordField';

beforeEach(() => {
  renderWithProviders(<PasswordField label="Password" value="secret" />);
});

it('hides the password at first', () => {
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

it('shows the password on request', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
