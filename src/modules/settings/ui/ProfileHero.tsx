import { StyleSheet } from 'react-native';

import { Column, Hero, MAX_CHROME_FONT_SCALE, Row, Text } from '@/components';
import { useLearner, useLearnerRecords } from '@/lib/learner';
import { RADII, useAppTheme } from '@/lib/theme';

export function ProfileHero() {
  const { colors } = useAppTheme();
  const { account } = useLearner();
  const displayName = useLearnerRecords((records) => records.profile.displayName) ?? '';
  const [initial] = displayName.toUpperCase();

  return (
    <Hero>
      <Row gap="lg">
        <Column
          aria-hidden
          justify="center"
          style={[styles.avatar, { backgroundColor: colors.highlight }]}
        >
          <Text
            variant="headlineSmall"
            align="center"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={{ color: colors.onHighlight }}
          >
            {initial}
          </Text>
        </Column>
        <Column flex={1}>
          <Text variant="titleLarge" color="onSolid">
            {displayName}
          </Text>
          <Text variant="bodyMedium" color="onSolid" numberOfLines={1} ellipsizeMode="middle">
            {account.email}
          </Text>
        </Column>
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 56, height: 56, borderRadius: RADII.full },
});
