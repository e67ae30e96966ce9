import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderWithProviders } from '@dev/testing/render-with-providers';

import { ScoreBar } from './ScoreBar';

describe('at the largest font scale of iOS', () => {
  beforeEach(() => {
    Dimensions.set({ window: { width: 375, height: 667, scale: 2, fontScale: 3.571 } });
    renderWithProviders(<ScoreBar label="Speaking" score={80} />);
  });

  it('limits the label column to twice its width', () => {
    expect(screen.getByText('Speaking')).toHaveStyle({ minWidth: 168 });
  });

  it('limits the text to twice its size', () => {
    expect(screen.getByText('Speaking')).toHaveProp('maxFontSizeMultiplier', 2);
  });
});
