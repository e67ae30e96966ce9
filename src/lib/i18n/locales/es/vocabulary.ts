import type { Translation } from '../../translation';
import type { vocabulary as english } from '../en/vocabulary';

export const vocabulary: Translation<typeof english> = {
  termCount_one: '{{count}} término',
  termCount_other: '{{count}} términos',
  addedCount: '{{addedCount}} de {{totalCount}} en repaso',
  safetyTerm: 'Seguridad',
  translate: 'Traducir',
  hideTranslation: 'Ocultar',
  translateLabel: 'Traducir la definición de {{term}}',
  hideTranslationLabel: 'Ocultar la traducción de {{term}}',
  alsoCalled: 'También se dice',
  regions: {
    US: 'EE. UU.',
    AU: 'Australia',
    CA: 'Canadá',
    UK: 'Reino Unido',
    ZA: 'Sudáfrica',
  },
  addTerm: 'Agregar',
  addTermLabel: 'Agregar al repaso: {{term}}',
  inReview: 'En repaso',
  suspended: 'Suspendida',
  addTerms_one: 'Agregar {{count}} al repaso',
  addTerms_other: 'Agregar {{count}} al repaso',
  allAdded: 'Ya están todos en tu repaso.',
  rereadPrompt: 'Tarea de hoy: vuelve a leer y escuchar estos\u00a0términos.',
  finishRereading: 'Ya los estudié',
  openReview: 'Ir a Repaso',
};
