export const question = {
  instructions: {
    choice: 'Choose one',
    gap: 'Fill in the gap',
    audio_choice: 'Listen and choose',
    audio_gap: 'Listen and fill in the gap',
    free_text: 'Answer in English',
  },
  translate: 'Translate',
  showEnglish: 'See original',
  gap: 'blank',
  answerLabel: 'Your answer',
  gapPlaceholder: 'Type what is missing',
  freeTextPlaceholder: 'Write in English',
  wordCount_zero: '0 words',
  wordCount_one: '{{count}} word',
  wordCount_other: '{{count}} words',
} as const;
