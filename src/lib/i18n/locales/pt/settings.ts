import type { Translation } from '../../translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  title: 'Configurações',
  name: 'Nome',
  version: 'Caplamp · Versão',
  sections: {
    voice: 'Voz e som',
    sync: 'Sincronização',
    account: 'Conta',
  },
  microphone: {
    title: 'Microfone',
    granted: 'Permitido',
    denied: 'Bloqueado. Permita nas configurações do celular.',
    undetermined: 'Ainda sem permissão. Toque para permitir.',
  },
  sync: {
    upToDate: 'Nada para sincronizar',
    syncedAt: 'Última vez: {{date}}, {{time}}',
    now: 'Sincronizar agora',
    rejected_one:
      'O servidor recusou {{count}} resultado, por isso ele não conta. O resto do seu progresso está salvo.',
    rejected_other:
      'O servidor recusou {{count}} resultados, por isso eles não contam. O resto do seu progresso está salvo.',
  },
  password: {
    notSet: 'Não criada. Você entra por e-mail.',
    change: 'Altere sua senha',
  },
  signOut: {
    action: 'Sair',
    syncing: 'Sincronizando seus resultados',
    title: 'Sair da conta?',
    message: 'Seu progresso fica na sua conta. Você vai precisar de conexão para entrar de novo.',
    unsynced_one: '{{count}} resultado não sincronizado',
    unsynced_other: '{{count}} resultados não sincronizados',
    unsyncedMessage:
      'Não conseguimos enviar seu último progresso ao servidor. Se sair agora, você vai perdê-lo.',
    stay: 'Continuar na conta',
    discard: 'Descartar e sair',
  },
  deletion: {
    title: 'Excluir conta',
    warning: 'Não é possível desfazer',
    loss: 'Seu nível, sequência, cartões de revisão e resultados serão excluídos com esta conta:',
    cards: 'Cartões',
    timing: 'Seus dados são apagados deste celular na hora, e do nosso servidor em até 30 dias.',
    prompt: 'Digite {{word}} para confirmar',
    offline: 'Você precisa de conexão para excluir sua conta.',
    confirm: 'Excluir minha conta',
  },
  yourData: {
    title: 'Seus dados',
    summary: 'O que guardamos e por quê',
    headline: 'Só o que seu curso precisa',
    introduction: 'O Caplamp não tem anúncios nem rastreamento.',
    collected: 'O que coletamos e por quê',
    voice: {
      title: 'Gravações de voz',
      purpose:
        'Nosso servidor transforma cada gravação em texto. Depois ela é apagada, lá e no seu celular.',
      retention: 'Nunca são guardadas',
    },
    account: {
      title: 'Conta e configurações',
      purpose:
        'Seu e-mail, nome, áreas de trabalho, idioma, fuso horário, lembrete e um código aleatório deste celular. Servem para você entrar e para adaptar seu plano.',
      retention: 'Até você excluir sua conta',
    },
    activity: {
      title: 'Respostas e progresso',
      purpose:
        'O texto das suas respostas, suas notas, revisões e dias de prática. Com eles montamos seu plano, e um modelo de IA no nosso servidor lê as respostas para comentá-las.',
      retention: 'Até você excluir sua conta',
    },
    security: {
      title: 'Tentativas de acesso',
      purpose:
        'Contamos as tentativas por e-mail e endereço de rede, para que ninguém adivinhe seu código ou senha.',
      retention: 'Até 2 dias',
    },
    deletion: {
      title: 'Apague quando quiser',
      location: 'Abra Configurações e escolha Excluir conta.',
    },
    practice: {
      title: 'É só prática de idioma',
      procedure:
        'O Caplamp não é um treinamento de segurança. O procedimento da sua mina vem sempre primeiro.',
      emergency:
        'Uma chamada de emergência de prática não chega a ninguém. Em uma emergência real, use o rádio ou o alarme da sua mina.',
      review: 'O curso não foi revisado por um profissional de segurança.',
    },
  },
};
