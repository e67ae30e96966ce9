import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@dev/testing/render-with-providers';

import { SelectSheet } from './SelectSheet';

const OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

it('closes with the selected value', () => {
  const onChange = jest.fn();
  const onDismiss = jest.fn();
  renderWithProviders(
    <SelectSheet
      visible
      title="Language"
      options={OPTIONS}
      value="en"
      onChange={onChange}
      onDismiss={onDismiss}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Español' }));

  expect(onChange).toHaveBeenCalledWith('es');
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
