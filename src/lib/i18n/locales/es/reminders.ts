import type { Translation } from '../../translation';
import type { reminders as english } from '../en/reminders';

export const reminders: Translation<typeof english> = {
  title: 'Recordatorio diario',
  toggle: 'Recordarme practicar',
  off: 'Desactivado',
  schedulingFailed: 'Tu teléfono no aceptó el recordatorio. Desactívalo y vuelve a activarlo.',
  offlineHint: 'Los recordatorios llegan también sin señal.',
  blocked: {
    title: 'Bloqueado en el teléfono',
    message: 'Para recibir recordatorios, permite las notificaciones de Caplamp.',
  },
  exactAlarm: {
    message:
      'Android puede retrasar el recordatorio si Caplamp no tiene permiso en “Alarmas y recordatorios”.',
    action: 'Revisar el permiso',
  },
  empty: {
    title: 'Mantén tu racha',
    message: 'Activa el recordatorio y elige la hora y los días que van con tus turnos.',
  },
  time: {
    title: 'Hora del recordatorio',
    change: 'Hora del recordatorio {{time}}, cambiar',
    hour: 'Hora',
    minute: 'Minuto',
    confirm: 'Recordarme a las {{time}}',
  },
  days: {
    title: 'Días',
    everyDay: 'Cada día',
    weekdays: 'Lunes a viernes',
    required: 'Deja al menos un día o desactiva el recordatorio.',
  },
  notification: {
    title: 'Es hora de practicar tu inglés',
    body: 'Tu plan de hoy está listo. Con una tarea mantienes tu racha.',
  },
};
