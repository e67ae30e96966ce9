import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components';
import { RADII, SPACING, TARGET_SIZES } from '@/lib/theme';

/** The whole sentence is the target, because the link's words alone are too small for a glove. */
export function PrivacyLink() {
  const { t } = useTranslation('auth');
  return (
    <Touchable onPress={() => router.navigate('/your-data')} style={styles.link}>
      <Text variant="bodyMedium" color="muted" align="center">
        {t('welcome.recordings')}{' '}
        <Text variant="labelMedium" color="success">
          {t('welcome.yourData')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TARGET_SIZES.minimum,
    justifyContent: 'center',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
    borderRadius: RADII.control,
  },
});
