import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge, IconDisc, ListCard } from '@/components';
import type { VocabSet } from '@/lib/api';
import { useTranslatedField, useUiLanguage } from '@/lib/i18n';
import { getProcessAppearance } from '@/modules/vocabulary';

import { useLockMessage } from '../data/use-lock-message';
import type { TermResult } from '../logic/search-catalogue';
import { LevelBadge } from './ItemBadges';

export function VocabSetResultCard({ vocabSet }: { vocabSet: VocabSet }) {
  const { t } = useTranslation('vocabulary');
  const translateField = useTranslatedField();
  const lockMessage = useLockMessage(vocabSet.level);
  const isLocked = lockMessage !== null;
  const { icon, tone } = getProcessAppearance(vocabSet.process);

  return (
    <ListCard
      locked={isLocked}
      title={translateField(vocabSet, 'title')}
      subtitle={lockMessage ?? t('termCount', { count: vocabSet.items.length })}
      leading={<IconDisc square solid={!isLocked} icon={icon} tone={isLocked ? 'neutral' : tone} />}
      badges={<LevelBadge level={vocabSet.level} isLocked={isLocked} />}
      onPress={() => router.navigate(`/vocabulary/${vocabSet.id}`)}
    />
  );
}

export function TermResultCard({ vocabItem, vocabSet }: TermResult) {
  const uiLanguage = useUiLanguage();
  const translateField = useTranslatedField();
  const lockMessage = useLockMessage(vocabSet.level);
  const isLocked = lockMessage !== null;
  const { icon, tone } = getProcessAppearance(vocabSet.process);
  const { equivalents, regionalVariants } = vocabItem;
  const synonyms = new Set([
    ...(uiLanguage === 'en' ? Object.values(equivalents).flat() : equivalents[uiLanguage]),
    ...regionalVariants.map((variant) => variant.term),
  ]);

  return (
    <ListCard
      locked={isLocked}
      title={vocabItem.term}
      subtitle={[...synonyms].join(', ')}
      leading={<IconDisc icon={icon} tone={isLocked ? 'neutral' : tone} />}
      badges={
        <>
          <LevelBadge level={vocabSet.level} isLocked={isLocked} />
          <Badge label={lockMessage ?? translateField(vocabSet, 'title')} />
        </>
      }
      onPress={() => router.navigate(`/vocabulary/${vocabSet.id}?termId=${vocabItem.id}`)}
    />
  );
}
