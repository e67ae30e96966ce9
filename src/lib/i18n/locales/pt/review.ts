import type { Translation } from '../../translation';
import type { review as english } from '../en/review';

export const review: Translation<typeof english> = {
  progressLabel: 'Cartão {{cardNumber}} de {{cardCount}}',
  newCard: 'Novo',
  recallPrompt: 'Você lembra o que significa?',
  showAnswer: 'Mostrar resposta',
  grades: {
    again: 'De novo',
    hard: 'Difícil',
    good: 'Bom',
    easy: 'Fácil',
  },
  gradeDescriptions: {
    again: 'Esqueci',
    hard: 'Demorei',
    good: 'Lembrei',
    easy: 'Na hora',
  },
  noCards: {
    title: 'Você ainda não tem cartões',
    message: 'Adicione termos de um processo. Cada um volta pouco antes de você esquecer.',
    action: 'Escolher termos',
  },
  nothingDue: {
    title: 'Tudo em dia',
    today: 'Nada pendente. Próxima revisão às {{time}}.',
    tomorrow: 'Nada pendente. Próxima revisão amanhã às {{time}}.',
    later: 'Nada pendente. Próxima revisão em {{date}} às {{time}}.',
    unscheduled: 'Nada pendente. Reative um cartão suspenso ou adicione mais termos.',
    reviewEarly_one: 'Adiantar {{count}} cartão',
    reviewEarly_other: 'Adiantar {{count}} cartões',
    addTerms: 'Adicionar mais termos',
    addTermsDescription: 'Palavras de cada processo',
  },
  cardStates: {
    new: 'Novos',
    learning: 'Em estudo',
    review: 'Aprendidos',
  },
  dailyLimit: {
    title: '{{limit}} cartões novos por dia',
    message_one: 'O limite mantém suas revisões curtas. Falta {{count}} para amanhã.',
    message_other:
      'O limite mantém suas revisões curtas. Os outros {{count}} chegam a partir de amanhã.',
  },
  summary: {
    title: 'Revisão concluída',
    batchTitle: 'Rodada concluída',
    recalled_one: 'Você lembrou {{recalledCount}} de {{count}} cartão.',
    recalled_other: 'Você lembrou {{recalledCount}} de {{count}} cartões.',
    forgotten: 'Veja estes mais uma vez',
    continue_one: 'Revisar mais {{count}} cartão',
    continue_other: 'Revisar mais {{count}} cartões',
    remaining_one: 'Ainda falta {{count}} cartão. Continue agora ou faça uma pausa.',
    remaining_other: 'Ainda faltam {{count}} cartões. Continue agora ou faça uma pausa.',
  },
  suspended: {
    title: 'Cartões suspensos',
    count_one: '{{count}} cartão para reativar',
    count_other: '{{count}} cartões para reativar',
    explanation:
      'Um cartão sai da sua revisão quando você o esquece {{lapseCount}} vezes. Estude aqui e reative quando quiser.',
    restore: 'Reativar',
    restoreLabel: 'Reativar: {{term}}',
    emptyTitle: 'Nenhum cartão suspenso',
    emptyMessage: 'Todos os seus cartões estão na sua revisão.',
  },
};
