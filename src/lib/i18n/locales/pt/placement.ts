import type { Translation } from '../../translation';
import type { placement as english } from '../en/placement';

export const placement: Translation<typeof english> = {
  title: 'Teste de nivelamento',
  introduction: {
    heading: 'Descubra seu nível',
    length: '{{itemCount}} perguntas, cerca\u00a0de\u00a015\u00a0minutos',
    adaptive: {
      title: 'Ele se adapta a você',
      description: 'Algumas perguntas serão difíceis demais. Toque em “Não sei” em vez de chutar.',
    },
    speaking: {
      title: 'Uma resposta falada',
      description: 'É a última. Se estiver sem microfone ou sinal, digite.',
    },
    resume: {
      title: 'Pause quando precisar',
      description: 'Você tem 24 horas para terminar.',
    },
    expired: 'Você começou o teste há mais de 24 horas, então é preciso começar de novo.',
    start: 'Começar o teste',
    startWithoutSound: 'Começar sem som',
  },
  soundCheck: {
    title: 'Teste de som',
    instruction: 'Ouça o áudio e ajuste o volume.',
  },
  question: {
    next: 'Próxima',
    unknown: 'Não sei',
    speakingTip: 'Use frases completas. Se digitar, não há nota de fala.',
    inaudible: 'Não consigo ouvir',
  },
  unavailable: {
    title: 'O teste não está disponível',
    message: 'As perguntas ainda não estão neste celular. Conecte-se e tente de novo.',
  },
  result: {
    title: 'Seu resultado',
    level: 'Seu nível de inglês',
    atWork: 'O que significa no trabalho',
    skills: 'Suas habilidades',
    beginnerNote: 'É normal começar com notas baixas. Seu plano parte do básico.',
    scale: 'Cada nível soma {{points}} pontos, então as perguntas difíceis valem mais.',
    meanings: {
      A1: 'Você está começando com placas, números e comandos curtos. A seguir: dizer quem você é, onde está e qual é o problema.',
      A2: 'Você consegue seguir instruções simples e fazer uma chamada de rádio de rotina. A seguir: relatar uma falha e passar o turno.',
      B1: 'Você consegue passar o turno, ler uma permissão e relatar o que aconteceu. A seguir: explicar causas e entender quem fala rápido.',
      B2: 'Você consegue coordenar uma equipe, seguir procedimentos e questionar um plano inseguro. A seguir: relatórios precisos e mensagens implícitas.',
      C1: 'Você consegue informar a gerência, avaliar evidências e redigir uma investigação. A seguir: manter essa precisão sob pressão.',
    },
  },
  retake: {
    untaken: 'Descubra seu nível em cerca de 15\u00a0minutos',
    available: 'Você já pode refazer o teste',
    scheduled: 'Você pode refazer a partir de {{date}}',
    interval: 'Um teste a cada {{dayCount}} dias',
  },
};
