import type { Translation } from '../../translation';
import type { reminders as english } from '../en/reminders';

export const reminders: Translation<typeof english> = {
  title: 'Lembrete diário',
  toggle: 'Lembrar de praticar',
  off: 'Desativado',
  schedulingFailed: 'Seu celular não aceitou o lembrete. Desative e ative de novo.',
  offlineHint: 'Os lembretes chegam mesmo sem sinal.',
  blocked: {
    title: 'Bloqueado nas configurações do sistema',
    message: 'Para receber lembretes, permita as notificações do Caplamp.',
  },
  exactAlarm: {
    message:
      'O Android pode atrasar o lembrete se o Caplamp não tiver permissão em “Alarmes e lembretes”.',
    action: 'Verificar a permissão',
  },
  empty: {
    title: 'Mantenha sua sequência',
    message: 'Ative o lembrete e escolha o horário e os dias que combinam com a sua escala.',
  },
  time: {
    title: 'Horário do lembrete',
    change: 'Horário do lembrete {{time}}, alterar',
    hour: 'Hora',
    minute: 'Minuto',
    confirm: 'Lembrar às {{time}}',
  },
  days: {
    title: 'Dias',
    everyDay: 'Todo dia',
    weekdays: 'Dias úteis',
    required: 'Deixe pelo menos um dia ou desative o lembrete.',
  },
  notification: {
    title: 'Hora de praticar seu inglês',
    body: 'Seu plano de hoje está pronto. Uma tarefa mantém sua sequência.',
  },
};
