import { getById, getRadioChecks } from '@caplamp/domain/roleplay';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, Row } from '@/components';
import { useTranslatedField } from '@/lib/i18n';
import { SPACING } from '@/lib/theme';
import { PlaybackAction } from '@/modules/voice';

import { getAnswerStatus } from '../../logic/answer-status';
import type { Answer } from '../../logic/conversation-items';
import type { RolePlayContent } from '../../logic/role-play-content';
import { ModelPhraseCard } from '../safety/ModelPhraseCard';
import { AnswerBubble } from './AnswerBubble';

const STATUS_BADGES = {
  corrected: { tone: 'success', icon: ShieldCheck },
  unchecked: { tone: 'info', icon: Check },
  practiced: { tone: 'success', icon: Check },
  unmatched: { tone: 'warning', icon: CircleQuestionMark },
  repeat_requested: { tone: 'info', icon: Repeat },
} as const;

interface AnswerMessageProps extends Answer {
  content: RolePlayContent;
  /** The safety banner follows this answer and names its violation. */
  hasBanner: boolean;
}

export const AnswerMessage = memo(function AnswerMessage({
  content,
  node,
  turn,
  attempt,
  undecidedSpan,
  hasBanner,
}: AnswerMessageProps) {
  const { t } = useTranslation('roleplay');
  const translateField = useTranslatedField();
  const [showsModelPhrase, setShowsModelPhrase] = useState(false);
  const [violation] = attempt.violations;
  const status = getAnswerStatus({ node, turn, attempt, undecidedSpan });
  const radioChecks = getRadioChecks(content, node, attempt);
  const completesTurn = turn.intent !== null && attempt === turn.attempts.at(-1);
  // The caution under undecided words already shows the model phrase.
  const offersModelPhrase = completesTurn && !undecidedSpan;

  return (
    <Column gap="sm">
      <AnswerBubble transcript={attempt.transcript} violation={violation} />
      {radioChecks.length > 0 && (
        <Row wrap gap="xs" justify="flex-end">
          {radioChecks.map(({ ruleCode, isPassed }) => (
            <Badge
              key={ruleCode}
              tone={isPassed ? 'success' : 'danger'}
              icon={isPassed ? Check : X}
              label={t(`radio.${isPassed ? 'passed' : 'failed'}.${ruleCode}`)}
            />
          ))}
        </Row>
      )}
      {violation && !hasBanner && (
        <Row justify="flex-end">
          <Badge
            tone="danger"
            icon={OctagonAlert}
            label={translateField(getById(content.safetyRules, violation.ruleId), 'title')}
          />
        </Row>
      )}
      {(status || offersModelPhrase) && (
        <Row wrap justify="flex-end" style={styles.footer}>
          {status && <Badge {...STATUS_BADGES[status]} label={t(`answer.${status}`)} />}
          {offersModelPhrase && (
            <Column style={showsModelPhrase ? styles.activeAction : styles.action}>
              <PlaybackAction
                icon={MessageSquareQuote}
                label={t('modelPhrase')}
                isActive={showsModelPhrase}
                onPress={() => setShowsModelPhrase(!showsModelPhrase)}
              />
            </Column>
          )}
        </Row>
      )}
      {showsModelPhrase && <ModelPhraseCard node={node} intent={turn.intent} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  footer: { columnGap: SPACING.xs, rowGap: SPACING.sm },
  // The margins cancel the action's padding, so that its touch target adds no space.
  action: { marginVertical: -SPACING.md, marginRight: -SPACING.sm },
  // The pill of an active action is visible, so it stays inside the page margin.
  activeAction: { marginVertical: -SPACING.sm },
});
