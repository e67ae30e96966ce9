import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListCard } from '@/components';
import { useDateFormat } from '@/lib/i18n';
import { useLearnerRecords } from '@/lib/learner';

import { usePendingRetakeDate } from '../data/use-pending-retake-date';

export function RetakeRow() {
  const { t } = useTranslation('placement');
  const { formatDate } = useDateFormat();
  const isPlaced = useLearnerRecords((records) => records.profile.placedAt !== null);
  const retakeDate = usePendingRetakeDate();

  function getSubtitle() {
    if (retakeDate) return t('retake.scheduled', { date: formatDate(retakeDate) });
    return t(isPlaced ? 'retake.available' : 'retake.untaken');
  }

  return (
    <ListCard
      title={t('title')}
      subtitle={getSubtitle()}
      leading={<IconDisc solid={!retakeDate} icon={Gauge} tone="info" />}
      onPress={() => router.navigate(retakeDate ? '/placement/result' : '/placement')}
    />
  );
}
