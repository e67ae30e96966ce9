import { PLACEMENT_ITEM_COUNT } from '@caplamp/domain/placement';
import Clock from 'lucide-react-native/icons/clock';
import Mic from 'lucide-react-native/icons/mic';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  ErrorNotice,
  IconDisc,
  ListGroup,
  ListRow,
  navigateBack,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '@/components';
import { SpotIllustration } from '@/components/illustrations';
import { ListeningPlayer } from '@/modules/voice';

import { useStartPlacement } from '../data/use-placement-session';

const SOUND_CHECK_TEXT = 'Radio check. One, two, three. Can you hear me?';

const TOPICS = [
  { name: 'adaptive', icon: TrendingUp, tone: 'success' },
  { name: 'speaking', icon: Mic, tone: 'info' },
  { name: 'resume', icon: Clock, tone: 'warning' },
] as const;

export function IntroductionStep({ isExpired }: { isExpired: boolean }) {
  const { t } = useTranslation('placement');
  const { mutate: startTest, error } = useStartPlacement();

  return (
    <Screen
      header={<ScreenHeader title={t('title')} onClose={navigateBack} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('introduction.start')}
            onPress={() => startTest({ isListeningEnabled: true })}
          />
          <Button
            variant="text"
            label={t('introduction.startWithoutSound')}
            onPress={() => startTest({ isListeningEnabled: false })}
          />
        </>
      }
    >
      {isExpired && <Notice tone="warning" icon={Clock} message={t('introduction.expired')} />}
      <Row gap="lg">
        <SpotIllustration name="placement" size={104} />
        <Column flex={1} gap="xs">
          <Text role="heading" variant="headlineSmall">
            {t('introduction.heading')}
          </Text>
          <Text color="muted">{t('introduction.length', { itemCount: PLACEMENT_ITEM_COUNT })}</Text>
        </Column>
      </Row>
      <Column>
        <Text role="heading" variant="titleMedium">
          {t('soundCheck.title')}
        </Text>
        <Text variant="bodyMedium" color="muted">
          {t('soundCheck.instruction')}
        </Text>
      </Column>
      <ListeningPlayer text={SOUND_CHECK_TEXT} />
      <ListGroup>
        {TOPICS.map(({ name, ...discProps }) => (
          <ListRow
            key={name}
            title={t(`introduction.${name}.title`)}
            subtitle={t(`introduction.${name}.description`)}
            leading={<IconDisc size={40} {...discProps} />}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
