import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { triggerHaptic } from '@/services';

import { getAnswerStatus } from '../../logic/answer-status';
import type { AnswerItem } from '../../logic/conversation-items';

/** Gives each new answer's verdict a haptic. The answer that a resumed session ends with gets none. */
export function useAnswerFeedback(answer: AnswerItem | undefined): void {
  const { t } = useTranslation('roleplay');
  const lastKey = useRef(answer?.key);

  useEffect(() => {
    if (!answer || answer.key === lastKey.current) return;
    lastKey.current = answer.key;
    // The banner or the next prompt needs the space that the keyboard takes.
    Keyboard.dismiss();

    const status = getAnswerStatus(answer);
    if (status) AccessibilityInfo.announceForAccessibility(t(`answer.${status}`));
    if (answer.attempt.violations.length > 0) triggerHaptic('error');
    else triggerHaptic(status === 'unmatched' || answer.undecidedSpan ? 'warning' : 'success');
  }, [answer, t]);
}
