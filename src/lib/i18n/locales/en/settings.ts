export const settings = {
  title: 'Settings',
  name: 'Name',
  version: 'Caplamp · Version',
  sections: {
    voice: 'Voice and sound',
    sync: 'Sync',
    account: 'Account',
  },
  microphone: {
    title: 'Microphone',
    granted: 'Allowed',
    denied: 'Blocked. Open phone settings to allow it.',
    undetermined: 'Not allowed yet. Tap to allow.',
  },
  sync: {
    upToDate: 'Nothing waiting to sync',
    syncedAt: 'Last sync: {{date}}, {{time}}',
    now: 'Sync now',
    rejected_one:
      'The server refused {{count}} result, so it doesn’t count. The rest of your progress is safe.',
    rejected_other:
      'The server refused {{count}} results, so they don’t count. The rest of your progress is safe.',
  },
  password: {
    notSet: 'Not set. You sign in by e-mail.',
    change: 'Change your password',
  },
  signOut: {
    action: 'Sign out',
    syncing: 'Syncing your results first',
    title: 'Sign out?',
    message: 'Your progress stays in your account. You will need a connection to sign in again.',
    unsynced_one: '{{count}} result isn’t synced',
    unsynced_other: '{{count}} results aren’t synced',
    unsyncedMessage:
      'We couldn’t send your latest work to the server. If you sign out now, you will lose it.',
    stay: 'Stay signed in',
    discard: 'Discard and sign out',
  },
  deletion: {
    title: 'Delete account',
    warning: 'This can’t be undone',
    loss: 'Your level, streak, review cards and scorecards will be deleted with this account:',
    cards: 'Cards',
    timing: 'Your data leaves this phone at once, and our server within 30 days.',
    prompt: 'Type {{word}} to confirm',
    offline: 'You need a connection to delete your account.',
    confirm: 'Delete my account',
  },
  yourData: {
    title: 'Your data',
    summary: 'What we keep and why',
    headline: 'Only what your course needs',
    introduction: 'Caplamp has no advertising and no tracking.',
    collected: 'What we collect and why',
    voice: {
      title: 'Voice recordings',
      purpose:
        'Our server turns each recording into text. Then the recording is deleted, there and on your phone.',
      retention: 'Never kept',
    },
    account: {
      title: 'Account and settings',
      purpose:
        'Your e-mail address, name, work settings, language, time zone, reminder and a random id for this phone. They sign you in and fit the plan to you.',
      retention: 'Until you delete your account',
    },
    activity: {
      title: 'Answers and progress',
      purpose:
        'The text of your answers, your scores, reviews and practice days. They build your plan, and an AI model on our server reads answers to give feedback.',
      retention: 'Until you delete your account',
    },
    security: {
      title: 'Sign-in attempts',
      purpose:
        'We count attempts by e-mail and network address, so that nobody can guess your code or password.',
      retention: 'Up to 2 days',
    },
    deletion: {
      title: 'Delete it at any time',
      location: 'Open Settings and choose Delete account.',
    },
    practice: {
      title: 'Language practice only',
      procedure: 'Caplamp is not safety training. Your site’s procedure always comes first.',
      emergency:
        'A practice emergency call reaches nobody. In a real emergency, use your site’s radio or alarm.',
      review: 'The course has not been reviewed by a safety professional.',
    },
  },
} as const;
