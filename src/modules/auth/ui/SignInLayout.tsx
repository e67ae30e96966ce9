import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
      <Column align="center" style={styles.brand}>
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
      <Column style={styles.landscape}>
        <WelcomeLandscape height={isWindowShort ? 130 : 168} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The landscape extends under the home bar.
  content: { paddingBottom: 0 },
  toolbar: { minHeight: TARGET_SIZES.minimum, marginHorizontal: SPACING.xl, marginTop: SPACING.md },
  brand: { marginTop: 'auto', paddingHorizontal: SPACING.xl },
  card: { margin: SPACING.xl, marginBottom: 0, padding: SPACING.xl, borderRadius: RADII.sheet },
  landscape: { marginTop: 'auto' },
});
