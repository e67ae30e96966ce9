import { WORK_SETTINGS, type WorkSetting } from '@caplamp/domain/common';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '@/components';
import { SceneIllustration } from '@/components/illustrations';
import { RADII, SPACING, useAppTheme } from '@/lib/theme';
import { triggerHaptic } from '@/services';

const SCENE_SUBJECTS = {
  open_pit: 'haul_truck',
  underground: 'loader',
  plant: 'conveyor',
} as const;

interface WorkSettingOptionProps {
  setting: WorkSetting;
  isSelected: boolean;
  onPress: () => void;
}

function WorkSettingOption({ setting, isSelected, onPress }: WorkSettingOptionProps) {
  const { t } = useTranslation(['profile', 'common']);
  const { colors, tones } = useAppTheme();
  const optionColors = isSelected
    ? { backgroundColor: tones.success.surface, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  const checkboxColors = isSelected
    ? { backgroundColor: tones.success.solid, borderColor: tones.success.solid }
    : { borderColor: tones.neutral.graphic };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, optionColors]}
    >
      <View style={styles.scene}>
        <SceneIllustration
          setting={setting}
          subject={SCENE_SUBJECTS[setting]}
          seed={setting}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Row flex={1} gap="sm" style={styles.label}>
        <Column flex={1}>
          <Text variant="titleSmall">{t(`common:workSettings.${setting}`)}</Text>
          <Text variant="bodyMedium" color="muted">
            {t(`workSettings.examples.${setting}`)}
          </Text>
        </Column>
        <Column align="center" justify="center" style={[styles.checkbox, checkboxColors]}>
          {isSelected && <Icon icon={Check} color="onSolid" size={16} />}
        </Column>
      </Row>
    </Touchable>
  );
}

interface WorkSettingPickerProps {
  value: WorkSetting[];
  onChange: (value: WorkSetting[]) => void;
}

export function WorkSettingPicker({ value, onChange }: WorkSettingPickerProps) {
  function toggleSetting(toggledSetting: WorkSetting) {
    triggerHaptic('selection');
    onChange(
      WORK_SETTINGS.filter((setting) =>
        setting === toggledSetting ? !value.includes(setting) : value.includes(setting),
      ),
    );
  }

  return (
    <Column gap="md">
      {WORK_SETTINGS.map((setting) => (
        <WorkSettingOption
          key={setting}
          setting={setting}
          isSelected={value.includes(setting)}
          onPress={() => toggleSetting(setting)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', borderWidth: 2, borderRadius: RADII.card, overflow: 'hidden' },
  scene: { width: '37%', minHeight: 108 },
  label: { padding: SPACING.md },
  checkbox: { width: 24, height: 24, borderWidth: 2, borderRadius: RADII.small },
});
