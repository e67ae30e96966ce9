import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@dev/testing/render-with-providers';

import { FlipCard } from './FlipCard';

it('keeps a native view around the turning faces', () => {
  renderWithProviders(<FlipCard isFlipped={false} front={null} back={null} />);

  const [container] = screen.UNSAFE_getByType(FlipCard).children;

  expect(container.props.collapsable).toBe(false);
});
