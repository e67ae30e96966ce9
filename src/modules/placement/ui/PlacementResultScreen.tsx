import { PLACEMENT_SKILLS } from '@caplamp/domain/common';
import { POINTS_PER_BAND, RETAKE_INTERVAL_DAYS } from '@caplamp/domain/placement';
import { Redirect, router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CardTitle,
  navigateBack,
  Notice,
  ScoreBar,
  Screen,
  ScreenHeader,
  Text,
} from '@/components';
import { useDateFormat } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';

import { usePendingRetakeDate } from '../data/use-pending-retake-date';
import { LevelHero } from './LevelHero';

export function PlacementResultScreen() {
  const { t } = useTranslation(['placement', 'common']);
  const { formatDate } = useDateFormat();
  const { level, placementScores } = useLearnerRecords((records) => records.profile);
  const retakeDate = usePendingRetakeDate();

  if (!level || !placementScores) return <Redirect href="/placement" />;

  return (
    <Screen
      scrollViewProps={{ tabIndex: 0 }}
      header={<ScreenHeader title={t('result.title')} onClose={navigateBack} />}
      footer={
        <Button label={t('common:actions.goToToday')} onPress={() => router.dismissTo('/today')} />
      }
    >
      <LevelHero level={level} />
      <Card>
        <CardTitle icon={HardHat} tone="success" title={t('result.atWork')} />
        <Text>{t(`result.meanings.${level}`)}</Text>
      </Card>
      <Card>
        <CardTitle title={t('result.skills')} />
        {level === 'A1' && <Text>{t('result.beginnerNote')}</Text>}
        {PLACEMENT_SKILLS.map((skill) => (
          <ScoreBar
            key={skill}
            label={t(`common:skills.${skill}`)}
            score={placementScores[skill]}
            tone="success"
          />
        ))}
        <Text variant="bodyMedium" color="muted">
          {t('result.scale', { points: POINTS_PER_BAND })}
        </Text>
      </Card>
      {retakeDate ? (
        <Notice
          icon={CalendarClock}
          title={t('retake.interval', { dayCount: RETAKE_INTERVAL_DAYS })}
          message={t('retake.scheduled', { date: formatDate(retakeDate) })}
        />
      ) : null}
    </Screen>
  );
}
