export const scorecard = {
  title: 'Scorecard',
  share: 'Share',
  retry: 'Try again',
  verdict: {
    safetyErrors_one: '{{count}} safety error to fix',
    safetyErrors_other: '{{count}} safety errors to fix',
    unchecked: 'Not fully checked\u00a0yet',
    pending: 'Feedback pending',
    safe: 'Finished safely',
    corrected_one: 'Safe after {{count}}\u00a0correction',
    corrected_other: 'Safe after {{count}}\u00a0corrections',
    highScore: 'Well done',
    lowScore: 'Keep practising',
  },
  details: {
    penalty: 'Language {{languageScore}}, safety −{{penalty}}',
    noPenalty: 'Language {{languageScore}}, no penalty',
    acceptedTurns: 'Accepted first time: {{passedTurnCount}} of {{turnCount}}',
    safeTurns: 'Safe first time: {{passedTurnCount}} of {{turnCount}} turns',
    correctAnswers_zero: 'No correct answers',
    correctAnswers_one: '{{count}} correct answer',
    correctAnswers_other: '{{count}} correct answers',
    provisional: 'Provisional score',
  },
  uncheckedNotice_one:
    '{{count}} answer still needs the online safety check. This scorecard updates after the next sync.',
  uncheckedNotice_other:
    '{{count}} answers still need the online safety check. This scorecard updates after the next sync.',
  pendingNotice:
    'Your writing is saved and the task counts. Today will tell you when the feedback arrives.',
  safetyError: {
    title: 'Safety error',
    youSaid: 'You said:',
    foundLater:
      'Found after the role-play, so it costs no points. It returns in your safety drill.',
  },
  maintain: {
    title: 'Maintain',
    detail: 'Keep doing this',
    empty: 'You finished it. Try again while it is fresh.',
  },
  correct: {
    title: 'Correct',
    detail: 'Change next time',
    empty: 'No language corrections this time.',
  },
  feedback: {
    radioProcedure_one: 'You gave your call sign and said “over” in your call.',
    radioProcedure_other: 'You gave your call sign and said “over” in all {{count}} calls.',
    repeatRequested: 'You asked for a repeat and did not guess.',
    overAndOut: 'Say only “over”. It asks for a reply, and “out” ends the call.',
    safeFirstAttempt: 'The right words: {{practice}}',
    correctedOnRetry: 'Fixed on a retry: {{practice}}',
    removedRule: 'a safety rule',
    keyTermsUsed: 'You used the key terms: {{terms}}.',
    keyTermsMissed: 'Use the words that the crew expects:',
    factsMissed: 'This answer left something out:',
  },
  report: {
    title: 'Incident report',
    learner: 'Your report',
    model: 'Model report',
    missing: 'Not reported',
  },
  addMissedTerms_one: 'Add {{count}} missed term to review',
  addMissedTerms_other: 'Add {{count}} missed terms to review',
  termsAdded: 'Added to your review.',
} as const;
