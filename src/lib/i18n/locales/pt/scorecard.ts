import type { Translation } from '../../translation';
import type { scorecard as english } from '../en/scorecard';

export const scorecard: Translation<typeof english> = {
  title: 'Resultado',
  share: 'Compartilhar',
  retry: 'Refazer',
  verdict: {
    safetyErrors_one: '{{count}} erro de segurança para corrigir',
    safetyErrors_other: '{{count}} erros de segurança para corrigir',
    unchecked: 'Ainda falta uma verificação',
    pending: 'Feedback pendente',
    safe: 'Concluído com segurança',
    corrected_one: 'Seguro após {{count}} correção',
    corrected_other: 'Seguro após {{count}} correções',
    highScore: 'Muito bem',
    lowScore: 'Continue praticando',
  },
  details: {
    penalty: 'Inglês {{languageScore}}, segurança −{{penalty}}',
    languageOnly: 'A nota mede só o seu inglês',
    acceptedTurns: '{{passedTurnCount}} de {{turnCount}} aceitas na primeira tentativa',
    safeTurns: '{{passedTurnCount}} de {{turnCount}} respostas seguras na primeira tentativa',
    correctAnswers_zero: 'Nenhuma resposta certa',
    correctAnswers_one: '{{count}} resposta certa',
    correctAnswers_other: '{{count}} respostas certas',
    provisional: 'Nota provisória',
  },
  uncheckedNotice_one:
    '{{count}} resposta ainda precisa da verificação de segurança on-line. Este resultado será atualizado ao sincronizar.',
  uncheckedNotice_other:
    '{{count}} respostas ainda precisam da verificação de segurança on-line. Este resultado será atualizado ao sincronizar.',
  pending: {
    saved: { title: 'Seu texto está salvo', message: 'A tarefa já conta.' },
    checking: { title: 'Estamos revisando', message: 'Não precisa esperar aqui.' },
    offline: { title: 'Aguardando conexão', message: 'Será enviado quando houver sinal.' },
    result: { title: 'Nota final', message: 'Aparece aqui, com um aviso em Hoje.' },
  },
  safetyError: {
    title: 'Erro de segurança',
    youSaid: 'Você disse:',
    foundLater:
      'Foi detectado depois da simulação, por isso não tira pontos. Ele volta no seu treino de segurança.',
  },
  maintain: {
    title: 'Mantenha',
    detail: 'Continue assim',
    empty: 'Você chegou ao fim. Tente de novo enquanto está fresco na memória.',
  },
  correct: {
    title: 'Corrija',
    detail: 'Para a próxima',
    empty: 'Desta vez não há correções de idioma.',
  },
  feedback: {
    radioProcedure_one: 'Você disse seu indicativo e “over” na sua chamada.',
    radioProcedure_other: 'Você disse seu indicativo e “over” nas {{count}} chamadas.',
    repeatRequested: 'Você pediu para repetir em vez de adivinhar.',
    overAndOut: 'Diga só “over”: ele pede resposta, e “out” encerra a chamada.',
    safeFirstAttempt: 'Certo de primeira: {{practice}}',
    correctedOnRetry: 'Corrigido em nova tentativa: {{practice}}',
    modelPhrase: 'Frase modelo',
    removedRule: 'uma regra de segurança',
    keyTermsUsed: 'Você usou os termos-chave: {{terms}}.',
    keyTermsMissed: 'Use as palavras que a equipe espera:',
    factsMissed: 'Faltou algo nesta resposta:',
  },
  report: {
    title: 'Relatório de incidente',
    learner: 'Seu relatório',
    model: 'Relatório modelo',
    missing: 'Não informado',
  },
  addMissedTerms_one: 'Adicionar {{count}} termo à revisão',
  addMissedTerms_other: 'Adicionar {{count}} termos à revisão',
  termsAdded: 'Adicionado à sua revisão.',
};
