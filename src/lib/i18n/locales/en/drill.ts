export const drill = {
  title: 'Safety drill',
  schedule: {
    passes: '{{passCount}} of {{requiredCount}} passed',
    due: 'Due today',
    next: 'Next drill: {{date}}',
    mastered: 'Mastered',
  },
  summary: {
    title: 'Drill complete',
    message: 'Say a phrase right the first time in three drills to master it.',
    extraMessage: 'This was extra practice. A pass counts only when the drill is due.',
    passed: 'Right first time',
    returns: 'This one comes back',
  },
  empty: {
    title: 'No drill is due',
    message: 'A role-play answer that needs a retry comes back here after 1, 3 and 7 days.',
  },
  phrases: {
    title: 'Safety phrases',
    counts: '{{masteredCount}} of {{phraseCount}} mastered',
    scheduled: 'To practise',
    passed: 'Right first time',
    mastered: 'Mastered',
    otherRules: 'Also: {{practices}}',
    practise: 'Practise now',
    empty: {
      title: 'No safety phrases yet',
      message:
        'Finish a role-play. The phrases you master, and the ones to practise, collect here.',
      action: 'Choose a role-play',
    },
  },
} as const;
