export const onboarding = {
  title: 'Getting started',
  exit: {
    title: 'Use another account?',
    message: 'You are signed in as {{email}}. Your answers so far won’t be saved.',
    confirm: 'Sign out',
  },
  name: {
    title: 'What’s your name?',
    message: 'Use the name your crew calls you.',
  },
  workSettings: {
    title: 'Where do you work?',
  },
  reminder: {
    title: 'When will you practise?',
    message: 'We’ll remind you once a day. You can choose the days in Settings.',
    morning: 'In the morning',
    evening: 'In the evening',
    custom: 'Another time',
    none: 'No reminder',
    required: 'Choose a time, or no reminder.',
  },
  password: {
    title: 'Add a password?',
    message: 'It’s optional. You can always sign in with a code by e-mail.',
    skip: 'Not now',
    alreadySet: 'Your password is saved. You can change it in Settings.',
    expired:
      'You signed in more than 15 minutes ago. Choose “Not now” and add your password in Settings.',
  },
  level: {
    title: 'Find your level',
    message: 'A short test picks the right role-plays and lessons for you.',
    start: 'Take the placement test',
    skip: 'Skip, start at A1',
  },
} as const;
