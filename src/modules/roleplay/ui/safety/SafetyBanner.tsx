import { filterAttempts, getById, MAX_RETRY_COUNT } from '@caplamp/domain/roleplay';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  Column,
  Icon,
  Row,
  SafetyErrorCard,
  Strong,
  Text,
  useAnimatedProgress,
  useAnnouncement,
} from '@/components';
import { useTranslatedField } from '@/lib/i18n';
import { DURATIONS_MS, SPACING } from '@/lib/theme';
import { AudioButton } from '@/modules/voice';

import { usePromptAudio } from '../../data/use-prompt-audio';
import type { Answer, Prompt } from '../../logic/conversation-items';
import { listDistinctViolations } from '../../logic/distinct-violations';
import type { RolePlayContent } from '../../logic/role-play-content';
import { getViolationMessage } from '../../logic/violation-message';
import { ModelPhraseCard } from './ModelPhraseCard';
import { RetryCounter } from './RetryCounter';
import { RetryHint } from './RetryHint';

interface SafetyBannerProps {
  content: RolePlayContent;
  prompt: Prompt;
  answer: Answer;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function SafetyBanner({ content, prompt, answer, onLayout }: SafetyBannerProps) {
  const { t } = useTranslation('roleplay');
  const translateField = useTranslatedField();
  const promptAudio = usePromptAudio(prompt);
  const entryProgress = useAnimatedProgress(1, DURATIONS_MS.short);
  const entryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entryProgress.get()) * SPACING.xxl }],
  }));

  const { node, turn, attempt } = answer;
  const retryNumber = filterAttempts(turn, 'blocked').length;
  const isRecorded = retryNumber > MAX_RETRY_COUNT;
  const violations = listDistinctViolations(attempt.violations);
  const [leadingError, ...otherErrors] = violations.map((violation) => {
    const rule = getById(content.safetyRules, violation.ruleId);
    const { key, values } = getViolationMessage(violation, {
      transcript: attempt.transcript,
      ruleCode: rule.code,
      task: translateField(node, 'task'),
    });
    return {
      rule,
      title: translateField(rule, 'title'),
      reason: t(`safety.reasons.${key}`, values),
    };
  });
  const label = t(isRecorded ? 'safety.recorded' : 'safety.error');
  useAnnouncement(leadingError ? `${label}. ${leadingError.title}. ${leadingError.reason}` : null);
  if (!leadingError) return null;

  return (
    <Animated.View style={[styles.frame, entryStyle]} onLayout={onLayout}>
      <SafetyErrorCard label={label} title={leadingError.title}>
        <Row justify="space-between" style={styles.retryRow}>
          <RetryCounter retryNumber={retryNumber} />
          {!isRecorded && <AudioButton {...promptAudio} label={t('safety.replayPrompt')} />}
        </Row>
        <Text>
          <Strong>{leadingError.reason}</Strong> {translateField(leadingError.rule, 'description')}
        </Text>
        {isRecorded ? (
          <ModelPhraseCard node={node} autoPlay />
        ) : (
          <RetryHint rule={leadingError.rule} node={node} retryNumber={retryNumber} />
        )}
        {!isRecorded && otherErrors.length > 0 && (
          <Column gap="xs">
            <Text variant="labelMedium" color="danger">
              {t('safety.alsoFix')}
            </Text>
            {otherErrors.map(({ rule, title, reason }) => (
              <Row key={rule.id} gap="sm" align="flex-start">
                <Icon icon={CircleX} color="danger" />
                <Text variant="bodyMedium">
                  <Strong>{title === leadingError.title ? reason : `${title}.`}</Strong>{' '}
                  {translateField(rule, 'correctionHint')}
                </Text>
              </Row>
            ))}
          </Column>
        )}
      </SafetyErrorCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The reported layout includes this padding, which keeps the card off the viewport's edges.
  frame: { paddingVertical: SPACING.sm, marginVertical: -SPACING.sm },
  retryRow: { minHeight: 32 },
});
