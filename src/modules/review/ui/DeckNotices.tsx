import { MAX_NEW_CARDS_PER_DAY } from '@caplamp/domain/srs';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListCard, Notice } from '@/components';

import { useCards, useDueCards } from '../data/use-cards';
import { countCards } from '../logic/count-cards';

/** Accounts for the cards that are withheld: new cards over the daily limit, and suspended cards. */
export function DeckNotices() {
  const { t } = useTranslation('review');
  const cards = useCards();
  const deferredCount = countCards(cards, 'new') - countCards(useDueCards(), 'new');
  const suspendedCount = countCards(cards, 'suspended');

  return (
    <>
      {deferredCount > 0 && (
        <Notice
          icon={CalendarClock}
          title={t('dailyLimit.title', { limit: MAX_NEW_CARDS_PER_DAY })}
          message={t('dailyLimit.message', { count: deferredCount })}
        />
      )}
      {suspendedCount > 0 && (
        <ListCard
          leading={<IconDisc icon={CirclePause} tone="warning" />}
          title={t('suspended.title')}
          subtitle={t('suspended.count', { count: suspendedCount })}
          onPress={() => router.navigate('/suspended-cards')}
        />
      )}
    </>
  );
}
