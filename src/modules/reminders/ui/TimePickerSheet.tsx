import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Text } from '@/components';
import { SPACING } from '@/lib/theme';

import { ChoiceGrid } from './ChoiceGrid';

function createOptions(count: number, step: number) {
  return Array.from({ length: count }, (_, index) => {
    const value = String(index * step).padStart(2, '0');
    return { value, label: value };
  });
}

const HOUR_OPTIONS = createOptions(24, 1);
const MINUTE_OPTIONS = createOptions(12, 5).map(({ value }) => ({ value, label: `:${value}` }));

interface TimePickerSheetProps {
  visible: boolean;
  /** `HH:mm` */
  time: string;
  onChange: (time: string) => void;
  onDismiss: () => void;
}

/** Any time takes two taps on large cells. The system's wheel and dial need a bare fingertip. */
export function TimePickerSheet({ visible, time, onChange, onDismiss }: TimePickerSheetProps) {
  const { t } = useTranslation('reminders');
  const [draftTime, setDraftTime] = useState<string | null>(null);
  const selectedTime = draftTime ?? time;
  const [hour, minute] = selectedTime.split(':');

  function dismissSheet() {
    setDraftTime(null);
    onDismiss();
  }

  function confirmTime() {
    onChange(selectedTime);
    dismissSheet();
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('time.title')}
      footer={<Button label={t('time.confirm', { time: selectedTime })} onPress={confirmTime} />}
      onDismiss={dismissSheet}
    >
      <Text variant="labelMedium" color="muted">
        {t('time.hour')}
      </Text>
      <ChoiceGrid
        label={t('time.hour')}
        role="radio"
        columnCount={6}
        options={HOUR_OPTIONS}
        selectedValues={[hour]}
        onPress={(nextHour) => setDraftTime(`${nextHour}:${minute}`)}
      />
      <Text variant="labelMedium" color="muted" style={{ marginTop: SPACING.sm }}>
        {t('time.minute')}
      </Text>
      <ChoiceGrid
        label={t('time.minute')}
        role="radio"
        columnCount={6}
        options={MINUTE_OPTIONS}
        selectedValues={[minute]}
        onPress={(nextMinute) => setDraftTime(`${hour}:${nextMinute}`)}
      />
    </BottomSheet>
  );
}
