import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, MAX_CHROME_FONT_SCALE, Text, Touchable } from '@/components';
import { LANGUAGE_NAMES, useUiLanguage } from '@/lib/i18n';
import { RADII, SPACING, TARGET_SIZES, useAppTheme } from '@/lib/theme';
import { LanguageSheet, useApplyUiLanguage } from '@/modules/profile';

export function LanguageButton() {
  const { t } = useTranslation('auth');
  const { colors } = useAppTheme();
  const languageName = LANGUAGE_NAMES[useUiLanguage()];
  const applyUiLanguage = useApplyUiLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('welcome.language', { languageName })}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.button, { backgroundColor: colors.heroOverlay }]}
      >
        <Icon icon={Globe} color="onSolid" size={18} />
        <Text variant="labelMedium" color="onSolid" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {languageName}
        </Text>
      </Touchable>
      <LanguageSheet
        visible={isSheetVisible}
        onChange={applyUiLanguage}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TARGET_SIZES.minimum,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
  },
});
