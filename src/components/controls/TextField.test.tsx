import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '@dev/testing/render-with-providers';

import { TextField } from './TextField';

it('replaces the hint with the error', () => {
  renderWithProviders(<TextField label="Name" value="" hint="As on your badge" error="Required" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Required');
  expect(screen.queryByText('As on your badge')).toBeNull();
});

it('announces the error to screen readers', () => {
  renderWithProviders(<TextField label="Name" value="" error="Too long" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too long');
});

it('counts code points of the trimmed text, as validation does', () => {
  renderWithProviders(<TextField label="Name" value=" Ana👷 " characterLimit={40} />);

  expect(screen.getByText('4 / 40')).toBeOnTheScreen();
});
