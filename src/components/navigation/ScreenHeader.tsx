import type { ReactNode } from 'react';

import { Column } from '../layout/Flex';
import { MAX_CHROME_FONT_SCALE } from '../text/font-scale';
import { Text } from '../text/Text';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';

interface ScreenHeaderProps extends HeaderBarProps {
  title: string;
  action?: ReactNode;
}

export function ScreenHeader({ title, action, ...headerBarProps }: ScreenHeaderProps) {
  return (
    <HeaderBar {...headerBarProps}>
      <Column flex={1}>
        <Text
          role="heading"
          variant="titleLarge"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </Text>
      </Column>
      {action}
    </HeaderBar>
  );
}
