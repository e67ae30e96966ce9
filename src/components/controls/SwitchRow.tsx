import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { SPACING, useAppTheme } from '@/lib/theme';

import { ListRow } from '../content/ListRow';
import { Row } from '../layout/Flex';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const { colors, tones } = useAppTheme();
  return (
    <Row style={styles.row}>
      {/* Extends the touch target to the whole row. Screen readers operate the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <ListRow {...rowProps} />
      </Pressable>
      <Switch
        aria-label={rowProps.title}
        color={colors.onSolid}
        trackColor={{ false: colors.outline, true: tones.success.graphic }}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.lg },
  label: { flex: 1 },
  // The iOS switch aligns itself to the top by default.
  switch: { alignSelf: 'center' },
});
