import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, navigateBack, ScreenHeader } from '@/components';
import { SPACING, useAppTheme } from '@/lib/theme';

/** A back button over the illustration, and an opaque bar once text scrolls under it. */
export function BriefHeader({ title, isOpaque }: { title: string; isOpaque: boolean }) {
  const { t } = useTranslation();
  const { cardShadow } = useAppTheme();
  const insets = useSafeAreaInsets();

  if (isOpaque) {
    return (
      <View style={styles.bar}>
        <ScreenHeader title={title} onBack={navigateBack} />
      </View>
    );
  }

  return (
    <IconButton
      variant="surface"
      icon={ArrowLeft}
      label={t('actions.back')}
      onPress={navigateBack}
      style={[styles.backButton, { boxShadow: cardShadow, top: insets.top + SPACING.md }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  backButton: { position: 'absolute', left: SPACING.lg, zIndex: 1 },
});
