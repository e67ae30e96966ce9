import { SAFETY_ERROR_PENALTY } from '@caplamp/domain/scoring';
import { useTranslation } from 'react-i18next';

import type { Scorecard } from '@/lib/api';
import { getScoreTone, type Tone } from '@/lib/theme';

import { countCorrections } from '../logic/count-corrections';

interface Verdict {
  label: string;
  tone: Tone;
}

/** The verdict beside the score, and the lines that explain the number. */
export function useScoreSummary(scorecard: Scorecard): { verdict: Verdict; details: string[] } {
  const { t } = useTranslation('scorecard');
  const { kind, score, languageScore, safetyErrors, passedTurnCount, turnCount } = scorecard;
  const isFullyChecked = scorecard.uncheckedTurnCount === 0;

  function getVerdict(): Verdict {
    if (safetyErrors.length > 0) {
      return { label: t('verdict.safetyErrors', { count: safetyErrors.length }), tone: 'danger' };
    }
    if (!isFullyChecked) return { label: t('verdict.unchecked'), tone: 'warning' };
    if (scorecard.pendingFeedbackCount > 0) return { label: t('verdict.pending'), tone: 'warning' };
    if (kind === 'roleplay') {
      const count = countCorrections(scorecard);
      return count > 0
        ? { label: t('verdict.corrected', { count }), tone: 'warning' }
        : { label: t('verdict.safe'), tone: 'success' };
    }
    return getScoreTone(score) === 'success'
      ? { label: t('verdict.highScore'), tone: 'success' }
      : { label: t('verdict.lowScore'), tone: 'warning' };
  }

  function getCalculation(): string {
    const penalty = safetyErrors.filter((error) => error.penalized).length * SAFETY_ERROR_PENALTY;
    // Beside a corrected turn or a late error, "no penalty" would read as a clean run.
    return penalty > 0
      ? t('details.penalty', { languageScore, penalty })
      : t('details.languageOnly');
  }

  function getDetails(): string[] {
    if (kind === 'lesson') {
      const answers = t('details.correctAnswers', { count: passedTurnCount });
      return scorecard.pendingFeedbackCount > 0 ? [t('details.provisional'), answers] : [answers];
    }
    return [
      getCalculation(),
      t(isFullyChecked ? 'details.safeTurns' : 'details.acceptedTurns', {
        passedTurnCount,
        turnCount,
      }),
    ];
  }

  return { verdict: getVerdict(), details: getDetails() };
}
