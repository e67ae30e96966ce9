import { useMutation } from '@tanstack/react-query';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconDisc, Row, SaveError, Text } from '@/components';

interface SuggestionButtonProps {
  text: string;
  onAccept: () => Promise<void>;
}

export function SuggestionButton({ text, onAccept }: SuggestionButtonProps) {
  const { t } = useTranslation('roleplay');
  const acceptance = useMutation({ mutationFn: onAccept });

  return (
    <>
      <Card tone="success" onPress={acceptance.mutate}>
        <Row gap="md">
          <Column flex={1}>
            <Text variant="labelMedium" color="success">
              {t('suggestion')}
            </Text>
            <Text variant="titleSmall">{text}</Text>
          </Column>
          <IconDisc solid icon={SendHorizontal} size={40} />
        </Row>
      </Card>
      <SaveError error={acceptance.error} />
    </>
  );
}
