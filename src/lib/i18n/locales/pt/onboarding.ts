import type { Translation } from '../../translation';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Translation<typeof english> = {
  title: 'Primeiros passos',
  exit: {
    title: 'Usar outra conta?',
    message: 'Você entrou como {{email}}. Suas respostas não serão salvas.',
    confirm: 'Sair',
  },
  name: {
    title: 'Qual é o seu nome?',
    message: 'Use o nome pelo qual sua equipe chama você.',
  },
  workSettings: {
    title: 'Onde você trabalha?',
  },
  reminder: {
    title: 'Quando vai praticar?',
    message: 'Vamos avisar uma vez por dia. Você pode escolher os dias em Configurações.',
    morning: 'De manhã',
    evening: 'À noite',
    custom: 'Outro horário',
    none: 'Sem lembrete',
    required: 'Escolha um horário ou “Sem lembrete”.',
  },
  password: {
    title: 'Quer criar uma senha?',
    message: 'É opcional. Você sempre pode entrar com um código por e-mail.',
    skip: 'Agora não',
    alreadySet: 'Sua senha está salva. Você pode alterá-la em Configurações.',
    expired:
      'Você entrou há mais de 15 minutos. Escolha “Agora não” e crie sua senha em Configurações.',
  },
  level: {
    title: 'Descubra seu nível',
    message: 'Um teste curto escolhe as lições e as simulações certas para você.',
    start: 'Fazer o teste de nivelamento',
    skip: 'Pular e começar no A1',
  },
};
