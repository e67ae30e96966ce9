import type { Translation } from '../../translation';
import type { vocabulary as english } from '../en/vocabulary';

export const vocabulary: Translation<typeof english> = {
  termCount_one: '{{count}} termo',
  termCount_other: '{{count}} termos',
  addedCount: '{{addedCount}} de {{totalCount}} na revisão',
  safetyTerm: 'Segurança',
  translate: 'Traduzir',
  hideTranslation: 'Ocultar',
  translateLabel: 'Traduzir a definição de {{term}}',
  hideTranslationLabel: 'Ocultar a tradução de {{term}}',
  alsoCalled: 'Também se diz',
  regions: {
    US: 'EUA',
    AU: 'Austrália',
    CA: 'Canadá',
    UK: 'Reino Unido',
    ZA: 'África do Sul',
  },
  addTerm: 'Adicionar',
  addTermLabel: 'Adicionar à revisão: {{term}}',
  inReview: 'Na revisão',
  suspended: 'Suspenso',
  addTerms_one: 'Adicionar {{count}} à revisão',
  addTerms_other: 'Adicionar {{count}} à revisão',
  allAdded: 'Todos já estão na sua revisão.',
  rereadPrompt: 'Tarefa de hoje: leia e ouça estes termos de novo.',
  finishRereading: 'Já estudei todos',
  openReview: 'Ir para Revisão',
};
