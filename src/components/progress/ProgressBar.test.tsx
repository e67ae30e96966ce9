import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@dev/testing/render-with-providers';

import { ProgressBar } from './ProgressBar';

it.each([
  [0.4, 40],
  [1.2, 100],
  [NaN, 0],
])('reports a progress of %d as %i percent', (progress, expected) => {
  renderWithProviders(<ProgressBar label="Lesson" progress={progress} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
});
