import Bell from 'lucide-react-native/icons/bell';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  EmptyState,
  ErrorNotice,
  IconDisc,
  ListGroup,
  navigateBack,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  SwitchRow,
  Text,
} from '@/components';

import { useReminder } from '../data/use-reminder';
import { useHasSchedulingFailed } from '../data/use-reminder-scheduling';
import { useReminderSummary } from '../data/use-reminder-summary';
import { BlockedNotice } from './BlockedNotice';
import { DayPicker } from './DayPicker';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { TimePickerSheet } from './TimePickerSheet';

function TimeCard({ time, onPress }: { time: string; onPress: () => void }) {
  const { t } = useTranslation('reminders');
  return (
    <Card aria-label={t('time.change', { time })} onPress={onPress}>
      <Row gap="md">
        <Column flex={1}>
          <Text variant="titleSmall">{t('time.title')}</Text>
          <Text variant="displayMedium">{time}</Text>
        </Column>
        <IconDisc icon={Pencil} />
      </Row>
    </Card>
  );
}

export function ReminderScreen() {
  const { t } = useTranslation('reminders');
  const { reminder, updateReminder, error } = useReminder();
  const summary = useReminderSummary(reminder);
  const hasSchedulingFailed = useHasSchedulingFailed();
  const [isTimePickerVisible, setIsTimePickerVisible] = useState(false);

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigateBack} />}>
      <ErrorNotice error={error} />
      <ListGroup>
        <SwitchRow
          title={t('toggle')}
          subtitle={summary}
          leading={<IconDisc square icon={Bell} tone="warning" size={40} />}
          value={reminder.enabled}
          onChange={(enabled) => updateReminder({ enabled })}
        />
      </ListGroup>
      <BlockedNotice />
      {hasSchedulingFailed && <Notice tone="danger" message={t('schedulingFailed')} />}
      {reminder.enabled ? (
        <>
          <TimeCard time={reminder.time} onPress={() => setIsTimePickerVisible(true)} />
          <ExactAlarmNotice />
          <DayPicker days={reminder.days} onChange={(days) => updateReminder({ days })} />
          <Text variant="bodyMedium" color="muted" align="center">
            {t('offlineHint')}
          </Text>
        </>
      ) : (
        <EmptyState illustration="reminder" title={t('empty.title')} message={t('empty.message')} />
      )}
      <TimePickerSheet
        visible={isTimePickerVisible}
        time={reminder.time}
        onChange={(time) => updateReminder({ time })}
        onDismiss={() => setIsTimePickerVisible(false)}
      />
    </Screen>
  );
}
