import type { Translation } from '../../translation';
import type { today as english } from '../en/today';

export const today: Translation<typeof english> = {
  greeting: 'Hola, {{displayName}}',
  streak: {
    days_zero: 'Racha de 0 días',
    days_one: 'Racha de {{count}} día',
    days_other: 'Racha de {{count}} días',
    todayCounts: 'Hoy ya cuenta. ¡Bien hecho!',
    todayPending: 'Con una tarea, hoy cuenta.',
    activeDay: '{{day}}: con práctica',
    inactiveDay: '{{day}}: sin práctica',
  },
  plan: {
    title: 'Plan de hoy',
    progress: '{{doneCount}} de {{taskCount}} hechas',
  },
  tasks: {
    done: 'Hecho',
    doneLabel: 'Hecho: {{title}}. {{subtitle}}',
    bestScore: 'Mejor puntaje {{score}}',
    terms_one: '{{count}} término',
    terms_other: '{{count}} términos',
    review: 'Repaso de tarjetas',
    reviewCards_one: 'Repasa {{count}} tarjeta',
    reviewCards_other: 'Repasa {{count}} tarjetas',
    dueNow: 'Para ahora',
    dueLater_one: '{{count}} tarjeta para más tarde',
    dueLater_other: '{{count}} tarjetas para más tarde',
    nothingDue: '0 tarjetas pendientes',
    drill: 'Práctica de seguridad',
    drillDescription: 'Dilo bien a la primera',
  },
  cardsTitle: 'Tus tarjetas',
  resume: 'Continuar: {{title}}',
  futureDate: {
    title: 'La fecha está adelantada',
    message:
      'Activa la fecha automática del teléfono. Tu trabajo se guarda, pero quizá aún no se vea aquí.',
  },
  feedbackArrived: 'Llegaron tus comentarios',
  finished: {
    title: '¡Turno completo, {{displayName}}!',
    message: 'Terminaste el plan de hoy. Mañana tendrás uno nuevo.',
    action: 'Practicar un poco más',
  },
  placement: {
    title: 'Descubre tu nivel',
    message: 'Haz la prueba de nivel para recibir tu plan.',
    action: 'Hacer la prueba de nivel',
    resume: 'Continuar la prueba',
    skip: 'Omitir y empezar en A1',
  },
  invitation: {
    title: '¿A1 es muy fácil?',
    message: 'Responde 30 preguntas y recibe un plan para tu nivel real.',
  },
};
