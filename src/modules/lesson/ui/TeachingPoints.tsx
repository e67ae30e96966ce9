import { getTranslatedField } from '@caplamp/domain/common';

import { Card, Column, Row, Text } from '@/components';
import type { Lesson } from '@/lib/api';
import { useUiLanguage } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';
import { AudioButton } from '@/modules/voice';

export function TeachingPoints({ lesson, tone }: { lesson: Lesson; tone?: Tone }) {
  const language = useUiLanguage();
  return lesson.teachingPoints.map((point) => (
    <Card key={point.example} tone={tone}>
      <Row gap="md" align="flex-start">
        <Column flex={1} gap="xs">
          <Text variant="titleMedium">{point.example}</Text>
          <Text color="muted">{getTranslatedField(point, 'note', language)}</Text>
        </Column>
        <AudioButton text={point.example} />
      </Row>
    </Card>
  ));
}
