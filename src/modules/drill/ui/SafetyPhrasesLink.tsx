import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListCard } from '@/components';

import { useSafetyPhrases } from '../data/use-safety-phrases';

export function SafetyPhrasesLink() {
  const { t } = useTranslation('drill');
  const { weakPhrases, masteredPhrases } = useSafetyPhrases();
  return (
    <ListCard
      title={t('phrases.title')}
      subtitle={t('phrases.counts', {
        masteredCount: masteredPhrases.length,
        weakCount: weakPhrases.length,
      })}
      leading={<IconDisc solid icon={ShieldCheck} />}
      onPress={() => router.navigate('/safety-phrases')}
    />
  );
}
