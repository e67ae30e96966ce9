import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, useIsWindowShort } from '@/lib/theme';

import { Button, type ButtonAction } from '../controls/Button';
import { SpotIllustration, type SpotIllustrationName } from '../illustrations';
import { Column } from '../layout/Flex';
import { Text } from '../text/Text';

interface EmptyStateProps extends PropsWithChildren {
  illustration: SpotIllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ illustration, title, message, action, children }: EmptyStateProps) {
  const isWindowShort = useIsWindowShort();
  return (
    <Column
      gap={isWindowShort ? 'md' : 'xl'}
      align="center"
      justify="center"
      style={styles.container}
    >
      <SpotIllustration name={illustration} size={isWindowShort ? 112 : undefined} />
      <Column gap="sm">
        <Text role="heading" variant="titleLarge" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.lg },
  action: { minWidth: 200 },
});
