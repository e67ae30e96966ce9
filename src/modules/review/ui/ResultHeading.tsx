import { StyleSheet } from 'react-native';

import { Column, Text } from '@/components';
import { SpotIllustration, type SpotIllustrationName } from '@/components/illustrations';
import { SPACING } from '@/lib/theme';

interface ResultHeadingProps {
  illustration: SpotIllustrationName;
  title: string;
  message: string;
}

export function ResultHeading({ illustration, title, message }: ResultHeadingProps) {
  return (
    <Column gap="xs" align="center" justify="center" style={styles.heading}>
      <SpotIllustration name={illustration} size={136} />
      <Text role="heading" variant="headlineSmall" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, paddingBottom: SPACING.sm },
});
