import { useTranslation } from 'react-i18next';

import { Button, Column, ErrorNotice } from '@/components';
import { SpotIllustration } from '@/components/illustrations';

import { useFinishOnboarding } from '../data/use-finish-onboarding';
import { LevelScale } from './LevelScale';
import { StepLayout, type StepProps } from './StepLayout';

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
      <Column flex={1} gap="sm" align="center" justify="center">
        {!error && <SpotIllustration name="placement" />}
        <LevelScale />
      </Column>
    </StepLayout>
  );
}
