import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardTitle, FilterChip, InlineError, Row } from '@/components';
import { useDateFormat } from '@/lib/i18n';
import { DAYS_OF_WEEK } from '@/lib/time';

import { DAY_PRESETS, findDayPreset, toggleDay } from '../logic/reminder-days';
import { ChoiceGrid } from './ChoiceGrid';

interface DayPickerProps {
  days: number[];
  onChange: (days: number[]) => void;
}

export function DayPicker({ days, onChange }: DayPickerProps) {
  const { t } = useTranslation('reminders');
  const { formatWeekday } = useDateFormat();
  const [isSelectionEmpty, setIsSelectionEmpty] = useState(false);
  const selectedPreset = findDayPreset(days);
  const options = DAYS_OF_WEEK.map((day) => ({
    value: day,
    label: formatWeekday(day, 'short'),
    accessibleLabel: formatWeekday(day, 'long'),
  }));

  function changeDays(nextDays: number[]) {
    setIsSelectionEmpty(nextDays.length === 0);
    if (nextDays.length > 0) onChange(nextDays);
  }

  return (
    <Card>
      <CardTitle title={t('days.title')} />
      <ChoiceGrid
        label={t('days.title')}
        role="checkbox"
        columnCount={5}
        options={options}
        selectedValues={days}
        onPress={(day) => changeDays(toggleDay(days, day))}
      />
      {isSelectionEmpty && <InlineError message={t('days.required')} />}
      <Row wrap gap="sm">
        {DAY_PRESETS.map((preset) => (
          <FilterChip
            key={preset.name}
            label={t(`days.${preset.name}`)}
            icon={preset === selectedPreset ? Check : undefined}
            selected={preset === selectedPreset}
            onPress={() => changeDays([...preset.days])}
          />
        ))}
      </Row>
    </Card>
  );
}
