import type { Translation } from '../../translation';
import type { question as english } from '../en/question';

export const question: Translation<typeof english> = {
  instructions: {
    choice: 'Elige la respuesta',
    gap: 'Completa el espacio',
    audio_choice: 'Escucha y elige',
    audio_gap: 'Escucha y completa',
    free_text: 'Responde en inglés',
  },
  translate: 'Traducir',
  showEnglish: 'Ver original',
  gap: 'espacio',
  answerLabel: 'Tu respuesta',
  gapPlaceholder: 'Escribe lo que falta',
  freeTextPlaceholder: 'Escribe en inglés',
  wordCount_zero: '0 palabras',
  wordCount_one: '{{count}} palabra',
  wordCount_other: '{{count}} palabras',
};
