import type { Translation } from '../../translation';
import type { review as english } from '../en/review';

export const review: Translation<typeof english> = {
  progressLabel: 'Tarjeta {{cardNumber}} de {{cardCount}}',
  newCard: 'Nueva',
  recallPrompt: '¿Recuerdas qué significa?',
  showAnswer: 'Mostrar respuesta',
  grades: {
    again: 'Otra vez',
    hard: 'Difícil',
    good: 'Bien',
    easy: 'Fácil',
  },
  gradeDescriptions: {
    again: 'La olvidé',
    hard: 'Me costó',
    good: 'La sabía',
    easy: 'Al instante',
  },
  noCards: {
    title: 'Aún no tienes tarjetas',
    message: 'Agrega términos de un proceso. Cada uno vuelve justo antes de que lo olvides.',
    action: 'Elegir términos',
  },
  nothingDue: {
    title: 'Estás al día',
    today: 'Nada pendiente. Próximo repaso a las {{time}}.',
    tomorrow: 'Nada pendiente. Próximo repaso mañana a las {{time}}.',
    later: 'Nada pendiente. Próximo repaso el {{date}} a las {{time}}.',
    unscheduled: 'Nada pendiente. Reactiva una tarjeta suspendida o agrega más términos.',
    reviewEarly_one: 'Adelantar {{count}} tarjeta',
    reviewEarly_other: 'Adelantar {{count}} tarjetas',
    addTerms: 'Agregar más términos',
    addTermsDescription: 'Palabras de cada proceso',
  },
  cardStates: {
    new: 'Nuevas',
    learning: 'En estudio',
    review: 'Aprendidas',
  },
  dailyLimit: {
    title: '{{limit}} tarjetas nuevas al día',
    message_one: 'El límite mantiene cortos tus repasos. Queda {{count}} para mañana.',
    message_other:
      'El límite mantiene cortos tus repasos. Las otras {{count}} llegan desde mañana.',
  },
  summary: {
    title: 'Repaso terminado',
    batchTitle: 'Ronda terminada',
    recalled_one: 'Recordaste {{recalledCount}} de {{count}} tarjeta.',
    recalled_other: 'Recordaste {{recalledCount}} de {{count}} tarjetas.',
    forgotten: 'Mira estas una vez más',
    continue_one: 'Repasar {{count}} tarjeta más',
    continue_other: 'Repasar {{count}} tarjetas más',
    remaining_one: 'Queda {{count}} tarjeta pendiente. Sigue ahora o toma un descanso.',
    remaining_other: 'Quedan {{count}} tarjetas pendientes. Sigue ahora o toma un descanso.',
  },
  suspended: {
    title: 'Tarjetas suspendidas',
    count_one: '{{count}} tarjeta por reactivar',
    count_other: '{{count}} tarjetas por reactivar',
    explanation:
      'Una tarjeta sale de tu repaso cuando la olvidas {{lapseCount}} veces. Estúdiala aquí y reactívala cuando quieras.',
    restore: 'Reactivar',
    restoreLabel: 'Reactivar: {{term}}',
    emptyTitle: 'No hay tarjetas suspendidas',
    emptyMessage: 'Todas tus tarjetas están en tu repaso.',
  },
};
