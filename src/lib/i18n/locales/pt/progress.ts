import type { Translation } from '../../translation';
import type { progress as english } from '../en/progress';

export const progress: Translation<typeof english> = {
  stats: {
    level: 'Nível',
    streak: 'Sequência',
    bestStreak: 'Recorde',
  },
  chart: {
    title: 'Últimos 30 dias',
    tasks_zero: 'Nenhuma tarefa',
    tasks_one: '{{count}} tarefa',
    tasks_other: '{{count}} tarefas',
    previousDay: 'Dia anterior',
    nextDay: 'Próximo dia',
  },
  averages: {
    title: 'Notas médias',
    speakingNote: '“Fala” mede seu inglês nas simulações, falado ou digitado.',
    noScore: 'Ainda sem nota',
  },
  scorecards: {
    title: 'Resultados',
    pending: 'Feedback pendente',
    safetyErrors_one: '{{count}} erro de segurança',
    safetyErrors_other: '{{count}} erros de segurança',
    corrections_one: '{{count}} correção',
    corrections_other: '{{count}} correções',
    unchecked: 'Falta uma verificação',
    revised: 'Atualizado',
    updated_one: '{{count}} resultado atualizado',
    updated_other: '{{count}} resultados atualizados',
    all: 'Todos os resultados',
    loadMore: 'Ver resultados anteriores',
  },
  empty: {
    title: 'Seu progresso começa aqui',
    message: 'Conclua uma tarefa para ver sua atividade, suas notas e seus resultados.',
    action: 'Abrir o plano de hoje',
  },
};
