import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Card,
  Column,
  FocusedStatusBar,
  HeroBackground,
  IconButton,
  Row,
  Screen,
  Text,
} from '@/components';
import { BrandMark, WelcomeLandscape } from '@/components/illustrations';
import { RADII, SPACING, TARGET_SIZES, useAppTheme, useIsWindowShort } from '@/lib/theme';

interface SignInLayoutProps extends PropsWithChildren {
  action?: ReactNode;
  /** Marks a later step, which leaves out the name and tagline to make room for the keyboard. */
  onBack?: () => void;
}

export function SignInLayout({ action, onBack, children }: SignInLayoutProps) {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isWindowShort = useIsWindowShort();

  return (
    <Screen background={<HeroBackground />} padded={false} contentStyle={styles.content}>
      <FocusedStatusBar style="light" />
      <Row justify={onBack ? 'space-between' : 'flex-end'} style={styles.toolbar}>
        {onBack && (
          <IconButton
            variant="solid"
            icon={ArrowLeft}
            label={t('common:actions.back')}
            onPress={onBack}
            style={{ backgroundColor: colors.heroOverlay }}
          />
        )}
        {action}
      </Row>
      <Column
        align="center"
        justify="flex-end"
        style={[styles.brand, !isWindowShort && styles.growing]}
      >
        <BrandMark size={onBack || isWindowShort ? 56 : 88} />
        {!onBack && (
          <>
            <Text role="heading" variant="displaySmall" color="onSolid">
              Caplamp
            </Text>
            <Text color="onSolid" align="center">
              {t('welcome.tagline')}
            </Text>
          </>
        )}
      </Column>
      <Card style={styles.card}>{children}</Card>
      <Column style={[styles.landscape, { minHeight: SPACING.xl + insets.bottom }]}>
        <WelcomeLandscape />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The landscape extends under the home bar.
  content: { paddingBottom: 0 },
  toolbar: { minHeight: TARGET_SIZES.minimum, marginHorizontal: SPACING.xl, marginTop: SPACING.md },
  brand: { paddingHorizontal: SPACING.xl },
  growing: { flexGrow: 1 },
  card: { margin: SPACING.xl, marginBottom: 0, padding: SPACING.xl, borderRadius: RADII.sheet },
  // The landscape takes most of the free height, and gives it up to a form that grows.
  landscape: { flexGrow: 4 },
});
