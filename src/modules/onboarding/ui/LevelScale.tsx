import { LEVELS } from '@caplamp/domain/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components';
import { RADII, SPACING, useAppTheme } from '@/lib/theme';

const FIRST_BAR_HEIGHT = 38;
const BAR_HEIGHT_STEP = 12;

export function LevelScale() {
  const { t } = useTranslation();
  const { tones } = useAppTheme();

  return (
    <Column aria-hidden gap="xs" style={styles.scale}>
      <Row gap="sm" align="flex-end">
        {LEVELS.map((level, index) => {
          const minHeight = FIRST_BAR_HEIGHT + index * BAR_HEIGHT_STEP;
          return (
            <Column
              key={level}
              style={[styles.bar, { minHeight, backgroundColor: tones.success.tint }]}
            >
              <Text variant="labelLarge" color="success" align="center">
                {level}
              </Text>
            </Column>
          );
        })}
      </Row>
      <Row justify="space-between">
        <Text variant="bodyMedium" color="muted">
          {t('levelNames.A1')}
        </Text>
        <Text variant="bodyMedium" color="muted">
          {t('levelNames.C1')}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  scale: { alignSelf: 'stretch' },
  bar: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingBottom: SPACING.sm,
    borderRadius: RADII.control,
  },
});
