import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@dev/testing/render-with-providers';

import { OptionRow } from './OptionRow';

it('states a wrong result in words', () => {
  renderWithProviders(<OptionRow label="insulated" selected result="wrong" onPress={jest.fn()} />);

  expect(screen.getByRole('radio', { name: 'insulated, Wrong answer' })).toBeChecked();
});
