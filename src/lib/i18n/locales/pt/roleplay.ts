import type { Translation } from '../../translation';
import type { roleplay as english } from '../en/roleplay';

export const roleplay: Translation<typeof english> = {
  brief: {
    role: 'Seu papel',
    goal: 'Seu objetivo',
    keyPhrases: 'Frases-chave',
    turnCount_one: '{{count}} fala',
    turnCount_other: '{{count}} falas',
    callsReachNobody: 'Uma chamada de emergência de treino não chega a ninguém.',
    locked: 'Pratique no seu nível e depois refaça o teste de nivelamento.',
    start: 'Começar a simulação',
    resume: 'Retomar na fala {{turnNumber}} de {{turnCount}}',
    restart: 'Começar de novo',
    restartTitle: 'Começar de novo?',
    restartMessage: 'Você volta para a primeira fala e perde as suas respostas.',
    restartConfirm: 'Sim, começar de novo',
  },
  prompt: {
    translate: 'Traduzir',
    hidden: 'Ouça a chamada.',
    showText: 'Ver texto',
  },
  task: {
    title: 'Sua tarefa',
    followUp: 'Dê a informação que falta em uma frase completa.',
  },
  hint: {
    title: 'Dica',
    followUp: 'Use estas palavras: “{{words}}”',
  },
  suggestion: 'Você quis dizer isto? Toque para enviar.',
  modelPhrase: 'Frase modelo',
  answer: {
    checking: 'Verificando a sua resposta',
    corrected: 'Corrigido. Muito bem.',
    practiced: 'Esse é o jeito seguro',
    unmatched: 'Ainda falta algo. Veja a dica.',
    repeat_requested: 'Isso: pergunte, não adivinhe',
  },
  safety: {
    error: 'Erro de segurança',
    recorded: 'Erro de segurança registrado',
    reasons: {
      missing: 'Isso faltou na sua resposta.',
      missing_from_task: 'Sua tarefa era: {{task}}',
      negated: '“{{quote}}” diz o contrário do que é preciso.',
      uncertain: '“{{quote}}” é uma suposição, não um fato.',
      incomplete_action: 'Você disse “{{quote}}”, mas não que já foi feito.',
      value_mismatch: 'Você disse “{{quote}}”, mas é “{{expectedValue}}”.',
      unsafe_action: '“{{quote}}” não é seguro aqui.',
      unsafe_answer: 'A sua resposta não é segura aqui.',
    },
    alsoFix: 'Corrija também',
    completePhrase: 'Complete esta frase',
    retryCount: 'Nova tentativa {{retryNumber}} de {{maxRetryCount}}',
    noRetriesLeft: 'Acabaram as tentativas',
    sayCorrectly: 'Falar corretamente',
    practiceInstruction: 'Repita a frase modelo. Não vale nota.',
  },
  radio: {
    callSign: 'Você: {{callSign}}',
    options: 'Opções do rádio',
    squelch: {
      title: 'Bipes do rádio',
      description: 'Antes e depois de cada chamada',
    },
    noise: {
      title: 'Ruído de rádio',
      description: 'Mais difícil de ouvir, como em um turno real',
    },
    listenOnly: {
      title: 'Só ouvir',
      description: 'Esconde o texto de cada nova chamada',
    },
    passed: {
      radio_call_sign: 'Indicativo',
      radio_message: 'Mensagem',
      radio_over: 'Over',
    },
    failed: {
      radio_call_sign: 'Corrija o indicativo',
      radio_message: 'Corrija a mensagem',
      radio_over: 'Falta “over”',
    },
  },
  report: {
    title: 'Seu relatório',
    filledCount: '{{filledCount}} de {{fieldCount}}',
    empty: 'Falta dizer',
    scene: 'Cena',
    sceneTitle: 'O que você vê',
  },
  board: {
    updateCount_one: '{{count}} mudança',
    updateCount_other: '{{count}} mudanças',
    statuses: {
      available: 'Disponível',
      assigned: 'Designado',
      running: 'Operando',
      done: 'Concluído',
      waiting: 'Aguardando',
      resting: 'Em descanso',
      isolated: 'Isolado',
      out_of_service: 'Fora de serviço',
      no_entry: 'Não entre',
      missing: 'Faltando',
    },
  },
  ending: {
    title: 'Simulação concluída',
    openScorecard: 'Ver meu resultado',
  },
  singleTurn: {
    passed: 'Resposta segura na primeira tentativa.',
    failed: 'Esta fala vai voltar para você acertar de primeira.',
    unchecked:
      'Esta resposta precisa da verificação de segurança on-line, por isso não conta como acerto. Repita quando tiver conexão.',
  },
  leave: {
    title: 'Sair da simulação?',
    saved: 'As respostas que você enviou estão salvas. Você pode retomar desta fala.',
    notStarted: 'Você ainda não enviou uma resposta. Pode voltar quando quiser.',
    confirm: 'Sair',
    cancel: 'Continuar praticando',
  },
};
