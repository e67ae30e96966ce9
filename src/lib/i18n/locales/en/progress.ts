export const progress = {
  stats: {
    level: 'Level',
    streak: 'Streak',
    bestStreak: 'Best streak',
  },
  chart: {
    title: 'Last 30 days',
    tasks_zero: 'No tasks',
    tasks_one: '{{count}} task',
    tasks_other: '{{count}} tasks',
    previousDay: 'Previous day',
    nextDay: 'Next day',
  },
  averages: {
    title: 'Average scores',
    speakingNote: 'Speaking rates your English in role-plays, spoken or typed.',
    noScore: 'No score yet',
  },
  scorecards: {
    title: 'Scorecards',
    pending: 'Feedback pending',
    safetyErrors_one: '{{count}} safety error',
    safetyErrors_other: '{{count}} safety errors',
    corrections_one: '{{count}} correction',
    corrections_other: '{{count}} corrections',
    unchecked: 'Not fully checked',
    revised: 'Updated',
    updated_one: '{{count}} scorecard updated',
    updated_other: '{{count}} scorecards updated',
    all: 'All scorecards',
    loadMore: 'Show older scorecards',
  },
  empty: {
    title: 'Your progress starts here',
    message: 'Finish one task to see your activity, your scores and your scorecards.',
    action: 'Open today’s plan',
  },
} as const;
