import { Card, Column, Row, Text } from '@/components';
import type { Lesson } from '@/lib/api';
import { useTranslatedField } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';
import { AudioButton } from '@/modules/voice';

export function TeachingPoints({ lesson, tone }: { lesson: Lesson; tone?: Tone }) {
  const translateField = useTranslatedField();
  return lesson.teachingPoints.map((point) => (
    <Card key={point.example} tone={tone}>
      <Row gap="md" align="flex-start">
        <Column flex={1} gap="xs">
          <Text variant="titleMedium">{point.example}</Text>
          <Text color="muted">{translateField(point, 'note')}</Text>
        </Column>
        <AudioButton text={point.example} />
      </Row>
    </Card>
  ));
}
