import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, useIsWindowShort } from '@/lib/theme';

import { Card } from '../content/Card';
import { SpotHeading, type SpotHeadingProps } from '../content/SpotHeading';
import { Button, type ButtonAction } from '../controls/Button';
import { SpotIllustration } from '../illustrations';
import { Column } from '../layout/Flex';
import { attachLastWord } from '../text/line-breaks';
import { Text } from '../text/Text';

interface EmptyStateProps extends SpotHeadingProps, PropsWithChildren {
  action?: ButtonAction;
  /** Other content shares the screen, so a short window gets a card that keeps `action` visible. */
  embedded?: boolean;
}

export function EmptyState({ action, embedded = false, children, ...heading }: EmptyStateProps) {
  const isWindowShort = useIsWindowShort();

  if (embedded && isWindowShort) {
    return (
      <Card>
        <SpotHeading {...heading} />
        <Column gap="xs">
          {action && <Button {...action} />}
          {children}
        </Column>
      </Card>
    );
  }

  return (
    <Column gap="xl" align="center" justify="center" style={styles.container}>
      <SpotIllustration name={heading.illustration} size={isWindowShort ? 144 : 176} />
      <Column gap="sm">
        <Text role="heading" variant="titleLarge" align="center">
          {heading.title}
        </Text>
        <Text color="muted" align="center">
          {attachLastWord(heading.message)}
        </Text>
      </Column>
      <Column gap="sm">
        {action && <Button style={styles.action} {...action} />}
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  action: { minWidth: 200 },
});
