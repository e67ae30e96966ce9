import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Screen, Text, useAnnouncement } from '@/components';
import { SPACING } from '@/lib/theme';

import type { OnboardingAnswers } from '../data/use-finish-onboarding';

export interface StepProps {
  header: ReactNode;
  answers: OnboardingAnswers;
  onChange: (changes: Partial<OnboardingAnswers>) => void;
  onNext: () => void;
}

interface StepLayoutProps extends PropsWithChildren {
  header: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
}

export function StepLayout({ header, title, message, footer, children }: StepLayoutProps) {
  useAnnouncement(title);
  return (
    <Screen header={header} footer={footer} scrollViewProps={{ tabIndex: 0 }}>
      <Column gap="xs" style={styles.question}>
        <Text role="heading" variant="headlineMedium">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { paddingVertical: SPACING.sm },
});
