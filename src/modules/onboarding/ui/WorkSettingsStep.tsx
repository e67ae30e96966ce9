import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, InlineError } from '@/components';
import { WorkSettingPicker } from '@/modules/profile';

import { StepLayout, type StepProps } from './StepLayout';

export function WorkSettingsStep({ header, answers, onChange, onNext }: StepProps) {
  const { t } = useTranslation(['onboarding', 'profile', 'common']);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasSelection = answers.settings.length > 0;

  return (
    <StepLayout
      header={header}
      title={t('workSettings.title')}
      message={t('profile:workSettings.description')}
      footer={
        <>
          {isSubmitted && !hasSelection && (
            <InlineError message={t('profile:workSettings.required')} />
          )}
          <Button
            label={t('common:actions.continue')}
            onPress={hasSelection ? onNext : () => setIsSubmitted(true)}
          />
        </>
      }
    >
      <WorkSettingPicker value={answers.settings} onChange={(settings) => onChange({ settings })} />
    </StepLayout>
  );
}
