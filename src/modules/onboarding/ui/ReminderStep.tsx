import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, InlineError, OptionRow } from '@/components';
import {
  BlockedNotice,
  ExactAlarmNotice,
  TimePickerSheet,
  usePushRegistration,
} from '@/modules/reminders';

import { StepLayout, type StepProps } from './StepLayout';

const TIME_PRESETS = [
  { name: 'morning', time: '06:30', icon: Sunrise },
  { name: 'evening', time: '19:30', icon: Sunset },
] as const;

const INITIAL_CUSTOM_TIME = '12:00';

export function ReminderStep({ header, answers: { reminderTime }, onChange, onNext }: StepProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const pushRegistration = usePushRegistration();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isTimePickerVisible, setIsTimePickerVisible] = useState(false);
  const hasSelection = reminderTime !== undefined;
  const customTime = TIME_PRESETS.some(({ time }) => time === reminderTime) ? null : reminderTime;

  function selectTime(time: string) {
    onChange({ reminderTime: time });
    pushRegistration.mutate(undefined, { onSuccess: (pushToken) => onChange({ pushToken }) });
  }

  return (
    <StepLayout
      header={header}
      title={t('reminder.title')}
      message={t('reminder.message')}
      footer={
        <>
          {isSubmitted && !hasSelection && <InlineError message={t('reminder.required')} />}
          {reminderTime ? <BlockedNotice /> : null}
          <Button
            label={t('common:actions.continue')}
            onPress={hasSelection ? onNext : () => setIsSubmitted(true)}
          />
        </>
      }
    >
      <Column role="radiogroup" aria-label={t('reminder.title')} gap="sm">
        {TIME_PRESETS.map(({ name, time, icon }) => (
          <OptionRow
            key={name}
            label={t(`reminder.${name}`)}
            description={time}
            icon={icon}
            selected={time === reminderTime}
            onPress={() => selectTime(time)}
          />
        ))}
        <OptionRow
          label={t('reminder.custom')}
          description={customTime ?? undefined}
          icon={Clock}
          selected={Boolean(customTime)}
          onPress={() => setIsTimePickerVisible(true)}
        />
        <OptionRow
          label={t('reminder.none')}
          icon={BellOff}
          selected={reminderTime === null}
          onPress={() => onChange({ reminderTime: null })}
        />
      </Column>
      {reminderTime ? <ExactAlarmNotice /> : null}
      <TimePickerSheet
        visible={isTimePickerVisible}
        time={reminderTime ?? INITIAL_CUSTOM_TIME}
        onChange={selectTime}
        onDismiss={() => setIsTimePickerVisible(false)}
      />
    </StepLayout>
  );
}
