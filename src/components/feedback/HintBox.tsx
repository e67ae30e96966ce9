import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import { Column, Row } from '../layout/Flex';
import { Icon } from '../text/Icon';

/** A hint inside a tinted card. */
export function HintBox({ children }: { children: ReactNode }) {
  const { colors } = useAppTheme();

  return (
    <Row gap="md" align="flex-start" style={[styles.box, { backgroundColor: colors.surface }]}>
      <Icon icon={Lightbulb} color="warning" size={22} />
      <Column flex={1} gap="sm">
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACING.md, borderRadius: RADII.control },
});
