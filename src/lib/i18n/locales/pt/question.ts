import type { Translation } from '../../translation';
import type { question as english } from '../en/question';

export const question: Translation<typeof english> = {
  instructions: {
    choice: 'Escolha a resposta',
    gap: 'Complete a lacuna',
    audio_choice: 'Ouça e escolha',
    audio_gap: 'Ouça e complete',
    free_text: 'Responda em inglês',
  },
  translate: 'Traduzir',
  showEnglish: 'Ver original',
  gap: 'lacuna',
  answerLabel: 'Sua resposta',
  gapPlaceholder: 'Digite o que falta',
  freeTextPlaceholder: 'Escreva em inglês',
  wordCount_zero: '0 palavras',
  wordCount_one: '{{count}} palavra',
  wordCount_other: '{{count}} palavras',
};
