import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListCard } from '@/components';

import { useSafetyPhrases } from '../data/use-safety-phrases';
import { countMasteredPhrases } from '../logic/safety-phrases';

export function SafetyPhrasesLink() {
  const { t } = useTranslation('drill');
  const phrases = useSafetyPhrases();
  const masteredCount = countMasteredPhrases(phrases);
  return (
    <ListCard
      title={t('phrases.title')}
      subtitle={
        phrases.length > 0
          ? t('phrases.counts', { masteredCount, phraseCount: phrases.length })
          : t('phrases.empty.title')
      }
      leading={<IconDisc solid icon={ShieldCheck} />}
      onPress={() => router.navigate('/safety-phrases')}
    />
  );
}
