import type { Translation } from '../../translation';
import type { drill as english } from '../en/drill';

export const drill: Translation<typeof english> = {
  title: 'Treino de segurança',
  schedule: {
    passes: '{{passCount}} de {{requiredCount}} acertos',
    due: 'Para hoje',
    next: 'Próximo: {{date}}',
    mastered: 'Dominada',
  },
  summary: {
    title: 'Treino concluído',
    message: 'Acerte uma frase de primeira em três treinos para dominá-la.',
    extraMessage: 'Este foi um treino extra. Um acerto só conta a partir da data marcada.',
    passed: 'Acertou de primeira',
    returns: 'Esta vai voltar',
  },
  empty: {
    title: 'Nenhum treino pendente',
    message:
      'Uma resposta que você precisar refazer em uma simulação volta aqui depois de 1, 3 e 7 dias.',
  },
  phrases: {
    title: 'Frases de segurança',
    counts: 'Dominadas: {{masteredCount}} de {{phraseCount}}',
    scheduled: 'Para praticar',
    passed: 'Acertou de primeira',
    mastered: 'Dominadas',
    otherRules: 'Também: {{practices}}',
    practise: 'Praticar agora',
    empty: {
      title: 'Ainda não há frases de segurança',
      message:
        'Conclua uma simulação. Aqui ficam as frases que você domina e as que precisa praticar.',
      action: 'Escolher uma simulação',
    },
  },
};
