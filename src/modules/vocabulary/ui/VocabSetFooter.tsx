import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, Icon, Row, Text } from '@/components';

import type { VocabSetTask } from '../data/use-vocab-set-task';

export function VocabSetFooter({ task }: { task: VocabSetTask }) {
  const { t } = useTranslation('vocabulary');
  const { remainingItems, isOpenPlanTask, addItems, completeTask } = task;

  if (remainingItems.length > 0) {
    return (
      <Button
        icon={Plus}
        label={t('addTerms', { count: remainingItems.length })}
        onPress={() => addItems(remainingItems)}
      />
    );
  }

  if (isOpenPlanTask) {
    return (
      <>
        <Text variant="bodyMedium" color="muted" align="center">
          {t('rereadPrompt')}
        </Text>
        <Button icon={Check} label={t('finishRereading')} onPress={completeTask} />
      </>
    );
  }

  return (
    <>
      <Row gap="sm" justify="center">
        <Icon icon={CircleCheck} color="success" size={18} />
        <Text variant="labelMedium" color="success">
          {t('allAdded')}
        </Text>
      </Row>
      <Button label={t('openReview')} onPress={() => router.dismissTo('/review')} />
    </>
  );
}
