import { Redirect } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ProgressHeader, useAndroidBack } from '@/components';
import { useLearner, useLearnerRecords } from '@/lib/learner';
import { useSignOut } from '@/modules/auth';

import type { OnboardingAnswers } from '../data/use-finish-onboarding';
import { LevelStep } from './LevelStep';
import { NameStep } from './NameStep';
import { PasswordStep } from './PasswordStep';
import { ReminderStep } from './ReminderStep';
import { WorkSettingsStep } from './WorkSettingsStep';

const STEPS = [NameStep, WorkSettingsStep, ReminderStep, PasswordStep, LevelStep];

const INITIAL_ANSWERS: OnboardingAnswers = {
  displayName: '',
  settings: [],
  reminderTime: undefined,
  pushToken: null,
};

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const { account } = useLearner();
  const signOut = useSignOut();
  const isOnboarded = useLearnerRecords((records) => records.profile.displayName !== null);
  // Read once, because the last step chooses the next screen itself.
  const [wasOnboarded] = useState(isOnboarded);
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState(INITIAL_ANSWERS);
  const [isExitDialogVisible, setIsExitDialogVisible] = useState(false);

  const onBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useAndroidBack(onBack);

  const Step = STEPS[stepIndex];
  if (wasOnboarded || !Step) return <Redirect href="/today" />;

  return (
    <>
      <Step
        header={
          <ProgressHeader
            title={t('title')}
            current={stepIndex + 1}
            total={STEPS.length}
            onBack={onBack}
            onClose={onBack ? undefined : () => setIsExitDialogVisible(true)}
          />
        }
        answers={answers}
        onChange={(changes) => setAnswers((current) => ({ ...current, ...changes }))}
        onNext={() => setStepIndex(stepIndex + 1)}
      />
      <ConfirmDialog
        visible={isExitDialogVisible}
        icon={LogOut}
        title={t('exit.title')}
        message={t('exit.message', { email: account.email })}
        confirmLabel={t('exit.confirm')}
        loading={signOut.isPending}
        onConfirm={signOut.mutate}
        onDismiss={() => setIsExitDialogVisible(false)}
      />
    </>
  );
}
