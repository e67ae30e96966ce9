export const placement = {
  title: 'Placement test',
  introduction: {
    heading: 'Find your level',
    length: '{{itemCount}} questions, about\u00a015\u00a0minutes',
    adaptive: {
      title: 'It adapts to you',
      description:
        'Some questions will be too hard. Tap “I\u00a0don’t\u00a0know” instead of guessing.',
    },
    speaking: {
      title: 'One spoken answer',
      description: 'It comes last. Without a microphone or signal, type it.',
    },
    resume: {
      title: 'Stop when you need to',
      description: 'You have 24 hours to finish.',
    },
    expired: 'Your unfinished test is more than 24 hours old, so it starts again.',
    start: 'Start the test',
    startWithoutSound: 'Start without sound',
  },
  soundCheck: {
    title: 'Sound check',
    instruction: 'Play this and set your volume.',
  },
  question: {
    next: 'Next',
    unknown: 'I don’t know',
    speakingTip: 'Use full sentences. A typed answer gets no speaking score.',
    inaudible: 'I can’t hear this',
  },
  unavailable: {
    title: 'The test isn’t available',
    message: 'Its questions are not on this phone yet. Connect and try again.',
  },
  result: {
    title: 'Your result',
    level: 'Your English level',
    atWork: 'What it means at work',
    skills: 'Your skills',
    beginnerNote: 'Low scores are normal at the start. Your plan begins with the basics.',
    scale: 'Each level adds {{points}} points, so harder questions count for more.',
    meanings: {
      A1: 'You are starting with signs, numbers and short commands. Next: say who you are, where you are and what is wrong.',
      A2: 'You can follow simple instructions and make a routine radio call. Next: report a fault and hand over your shift.',
      B1: 'You can hand over a shift, read a permit and report what happened. Next: explain causes and follow fast speech.',
      B2: 'You can coordinate a crew, work from procedures and challenge an unsafe plan. Next: precise reports and implied meaning.',
      C1: 'You can brief managers, weigh evidence and write up an investigation. Next: keep that precision under pressure.',
    },
  },
  retake: {
    untaken: 'Find your level in about 15\u00a0minutes',
    available: 'You can retake it now',
    scheduled: 'You can retake it from {{date}}',
    interval: 'One test every {{dayCount}} days',
  },
} as const;
