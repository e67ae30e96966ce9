import Headphones from 'lucide-react-native/icons/headphones';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import { Button, Column, ErrorNotice, IconDisc, ListGroup, ListRow } from '@/components';
import { SpotIllustration } from '@/components/illustrations';

import { useFinishOnboarding } from '../data/use-finish-onboarding';
import { StepLayout, type StepProps } from './StepLayout';

const TEST_FACTS = [
  { name: 'length', icon: ListChecks, tone: 'success' },
  { name: 'sound', icon: Headphones, tone: 'info' },
  { name: 'pause', icon: Pause, tone: 'warning' },
] as const;

export function LevelStep({ header, answers }: StepProps) {
  const { t } = useTranslation('onboarding');
  const { startPlacement, skipPlacement, isSaving, error } = useFinishOnboarding(answers);

  return (
    <StepLayout
      header={header}
      title={t('level.title')}
      message={t('level.message')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('level.start')} loading={isSaving} onPress={startPlacement} />
          <Button
            variant="secondary"
            label={t('level.skip')}
            disabled={isSaving}
            onPress={skipPlacement}
          />
        </>
      }
    >
      <ListGroup>
        {TEST_FACTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            title={t(`level.${name}.title`)}
            subtitle={t(`level.${name}.detail`)}
            leading={<IconDisc icon={icon} tone={tone} size={40} />}
          />
        ))}
      </ListGroup>
      <Column flex={1} align="center" justify="center">
        <SpotIllustration name="placement" />
      </Column>
    </StepLayout>
  );
}
