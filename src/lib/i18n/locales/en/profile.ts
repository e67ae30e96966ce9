export const profile = {
  language: 'Language',
  name: {
    label: 'Your name',
    required: 'Enter your name.',
  },
  workSettings: {
    title: 'Work settings',
    description: 'Choose all that apply. Your plan uses the words and calls you need there.',
    required: 'Choose at least one.',
    examples: {
      open_pit: 'Haul trucks, shovels and blasting',
      underground: 'Loaders, ventilation and ground support',
      plant: 'Conveyors, crushers and flotation',
    },
  },
} as const;
