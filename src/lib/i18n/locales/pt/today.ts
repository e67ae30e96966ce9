import type { Translation } from '../../translation';
import type { today as english } from '../en/today';

export const today: Translation<typeof english> = {
  greeting: 'Olá, {{displayName}}',
  streak: {
    days_zero: '0 dias seguidos',
    days_one: '{{count}} dia seguido',
    days_other: '{{count}} dias seguidos',
    todayCounts: 'Hoje já conta. Bom trabalho!',
    todayPending: 'Com uma tarefa, hoje conta.',
    activeDay: '{{day}}: com prática',
    inactiveDay: '{{day}}: sem prática',
  },
  plan: {
    title: 'Plano de hoje',
    progress: '{{doneCount}} de {{taskCount}} feitas',
  },
  tasks: {
    done: 'Feito',
    doneLabel: 'Feito: {{title}}. {{subtitle}}',
    bestScore: 'Melhor nota {{score}}',
    terms_one: '{{count}} termo',
    terms_other: '{{count}} termos',
    review: 'Revisão de cartões',
    reviewCards_one: 'Revise {{count}} cartão',
    reviewCards_other: 'Revise {{count}} cartões',
    dueNow: 'Para agora',
    dueLater_one: '{{count}} cartão para mais tarde',
    dueLater_other: '{{count}} cartões para mais tarde',
    nothingDue: '0 cartões pendentes',
    drill: 'Treino de segurança',
    drillDescription: 'Acerte de primeira',
  },
  cardsTitle: 'Seus cartões',
  resume: 'Continuar: {{title}}',
  futureDate: {
    title: 'A data está adiantada',
    message:
      'Ative a data automática do celular. Seu trabalho fica salvo, mas talvez ainda não apareça aqui.',
  },
  feedbackArrived: 'Seu feedback chegou',
  finished: {
    title: 'Turno concluído, {{displayName}}!',
    message: 'Você concluiu o plano de hoje. Amanhã tem um novo.',
    action: 'Praticar mais um pouco',
  },
  placement: {
    title: 'Descubra seu nível',
    message: 'Faça o teste de nivelamento para receber seu plano.',
    action: 'Fazer o teste de nivelamento',
    resume: 'Continuar o teste',
    skip: 'Pular e começar no A1',
  },
  invitation: {
    title: 'O A1 está fácil demais?',
    message: 'Responda a 30 perguntas e receba um plano no seu nível real.',
  },
};
