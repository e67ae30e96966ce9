import { SpotIllustration, type SpotIllustrationName } from '../illustrations';
import { Column, Row } from '../layout/Flex';
import { Text } from '../text/Text';

export interface SpotHeadingProps {
  illustration: SpotIllustrationName;
  title: string;
  message: string;
}

export function SpotHeading({ illustration, title, message }: SpotHeadingProps) {
  return (
    <Row gap="md">
      <SpotIllustration name={illustration} size={96} />
      <Column flex={1} gap="xs">
        <Text role="heading" variant="titleMedium">
          {title}
        </Text>
        <Text variant="bodyMedium" color="muted">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
