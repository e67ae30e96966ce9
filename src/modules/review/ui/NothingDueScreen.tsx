import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconDisc,
  ListCard,
  ResultHeading,
  Row,
  Screen,
  StatTile,
} from '@/components';

import { useCards, useCardsDueLaterToday } from '../data/use-cards';
import { useNothingDueMessage } from '../data/use-nothing-due-message';
import { countCards } from '../logic/count-cards';
import { DeckNotices } from './DeckNotices';

const STATE_TILES = [
  { state: 'new', icon: Sparkles, tone: 'info' },
  { state: 'learning', icon: Repeat, tone: 'warning' },
  { state: 'review', icon: BadgeCheck, tone: 'success' },
] as const;

function openProcesses() {
  router.navigate('/learn/processes');
}

export function NothingDueScreen({ onStartEarlyReview }: { onStartEarlyReview: () => void }) {
  const { t } = useTranslation('review');
  const cards = useCards();
  const laterCardCount = useCardsDueLaterToday().length;
  const message = useNothingDueMessage();

  if (cards.length === 0) {
    return (
      <Screen>
        <EmptyState
          illustration="no_cards"
          title={t('noCards.title')}
          message={t('noCards.message')}
          action={{ label: t('noCards.action'), onPress: openProcesses }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ResultHeading illustration="nothing_due" title={t('nothingDue.title')} message={message} />
      {laterCardCount > 0 && (
        <Button
          label={t('nothingDue.reviewEarly', { count: laterCardCount })}
          onPress={onStartEarlyReview}
        />
      )}
      <Row gap="sm" align="stretch">
        {STATE_TILES.map(({ state, ...appearance }) => (
          <StatTile
            key={state}
            {...appearance}
            value={countCards(cards, state)}
            label={t(`cardStates.${state}`)}
          />
        ))}
      </Row>
      <DeckNotices />
      <ListCard
        leading={<IconDisc icon={Plus} />}
        title={t('nothingDue.addTerms')}
        subtitle={t('nothingDue.addTermsDescription')}
        onPress={openProcesses}
      />
    </Screen>
  );
}
