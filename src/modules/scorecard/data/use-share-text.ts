import { useTranslation } from 'react-i18next';

import type { Scorecard } from '@/lib/api';
import { useScorecardTitle } from '@/lib/catalogue';

import { useFeedbackLine, type FeedbackLine } from './use-feedback-line';
import { useSafetyErrorTitle } from './use-safety-error-title';
import { useScoreSummary } from './use-score-summary';

function formatBullet(line: FeedbackLine): string {
  const { question, comment, quote, correction, modelPhrase, missedTerms } = line;
  return [
    '•',
    question,
    comment,
    quote && `“${quote}”`,
    correction && `→ ${correction}`,
    modelPhrase && `→ ${modelPhrase.text}`,
    missedTerms?.map(({ term }) => term).join(', '),
  ]
    .filter(Boolean)
    .join(' ');
}

function formatSection(heading: string, lines: FeedbackLine[]): string[] {
  const bullets = lines.map(formatBullet);
  return bullets.length > 0 ? ['', heading, ...bullets] : [];
}

export function useShareText(scorecard: Scorecard): string {
  const { t } = useTranslation(['scorecard', 'common']);
  const getScorecardTitle = useScorecardTitle();
  const getFeedbackLine = useFeedbackLine(scorecard.refId);
  const getSafetyErrorTitle = useSafetyErrorTitle();
  const { verdict, details } = useScoreSummary(scorecard);

  const safetyLines = scorecard.safetyErrors.map(({ ruleId, said, corrected }) => ({
    comment: getSafetyErrorTitle(ruleId),
    quote: said,
    correction: corrected,
  }));

  return [
    `Caplamp · ${getScorecardTitle(scorecard)}`,
    `${t('common:score', { score: scorecard.score })} · ${verdict.label}`,
    ...details,
    ...formatSection(t('safetyError.title'), safetyLines),
    ...formatSection(t('maintain.title'), scorecard.maintain.map(getFeedbackLine)),
    ...formatSection(t('correct.title'), scorecard.correct.map(getFeedbackLine)),
    '',
    t('common:practiceOnly'),
  ].join('\n');
}
