import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components';
import { SceneIllustration } from '@/components/illustrations';
import { RADII } from '@/lib/theme';
import { DisplayNameField, isValidDisplayName } from '@/modules/profile';

import { StepLayout, type StepProps } from './StepLayout';

export function NameStep({ header, answers, onChange, onNext }: StepProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitName() {
    setIsSubmitted(true);
    if (isValidDisplayName(answers.displayName)) onNext();
  }

  return (
    <StepLayout
      header={header}
      title={t('name.title')}
      message={t('name.message')}
      footer={<Button label={t('common:actions.continue')} onPress={submitName} />}
    >
      <DisplayNameField
        value={answers.displayName}
        isSubmitted={isSubmitted}
        onChange={(displayName) => onChange({ displayName })}
        onSubmit={submitName}
      />
      <SceneIllustration
        setting="open_pit"
        subject="crew_meeting"
        seed="display-name"
        style={styles.scene}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  scene: { height: 180, borderRadius: RADII.card },
});
