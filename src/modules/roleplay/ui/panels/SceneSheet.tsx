import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet, Column, Text } from '@/components';
import { SceneIllustration } from '@/components/illustrations';
import type { Scenario } from '@/lib/api';
import { useTranslatedField } from '@/lib/i18n';
import { RADII, SPACING, useAppTheme, useIsWindowShort } from '@/lib/theme';

import type { ReportField } from '../../logic/role-play-content';

interface SceneSheetProps {
  scenario: Scenario;
  fields: ReportField[];
  visible: boolean;
  onDismiss: () => void;
}

export function SceneSheet({ scenario, fields, ...sheetProps }: SceneSheetProps) {
  const { t } = useTranslation('roleplay');
  const { tones } = useAppTheme();
  const translateField = useTranslatedField();
  const isWindowShort = useIsWindowShort();

  return (
    <BottomSheet title={t('report.sceneTitle')} {...sheetProps}>
      <SceneIllustration
        setting={scenario.setting}
        subject={scenario.illustration}
        seed={scenario.id}
        style={[styles.scene, { height: isWindowShort ? 96 : 140 }]}
      />
      {fields.map((field) => (
        <Column
          key={field.id}
          accessible
          style={[styles.fact, { backgroundColor: tones.warning.tint }]}
        >
          <Text variant="labelSmall" color="warning">
            {translateField(field, 'label')}
          </Text>
          <Text>{translateField(field, 'fact')}</Text>
        </Column>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  scene: { borderRadius: RADII.control },
  fact: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.control },
});
