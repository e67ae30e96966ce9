import type { Translation } from '../../translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  name: 'Nombre',
  version: 'Caplamp · Versión',
  sections: {
    voice: 'Voz y sonido',
    sync: 'Sincronización',
    account: 'Cuenta',
  },
  microphone: {
    title: 'Micrófono',
    granted: 'Permitido',
    denied: 'Bloqueado. Permítelo en los ajustes del teléfono.',
    undetermined: 'Sin permiso. Toca para darlo.',
  },
  sync: {
    upToDate: 'Nada por sincronizar',
    syncedAt: 'Última vez: {{date}}, {{time}}',
    now: 'Sincronizar ahora',
    rejected_one:
      'El servidor rechazó {{count}} resultado, así que no cuenta. El resto de tu progreso está a salvo.',
    rejected_other:
      'El servidor rechazó {{count}} resultados, así que no cuentan. El resto de tu progreso está a salvo.',
  },
  password: {
    notSet: 'Sin crear. Entras por correo.',
    change: 'Cambia tu contraseña',
  },
  signOut: {
    action: 'Cerrar sesión',
    syncing: 'Sincronizando tus resultados',
    title: '¿Cerrar sesión?',
    message: 'Tu progreso queda en tu cuenta. Necesitarás conexión para volver a entrar.',
    unsynced_one: '{{count}} resultado sin sincronizar',
    unsynced_other: '{{count}} resultados sin sincronizar',
    unsyncedMessage:
      'No pudimos enviar tu último avance al servidor. Si cierras sesión ahora, lo perderás.',
    stay: 'Mantener la sesión',
    discard: 'Descartar y salir',
  },
  deletion: {
    title: 'Eliminar cuenta',
    warning: 'Esto no se puede deshacer',
    loss: 'Tu nivel, racha, tarjetas de repaso y resultados se eliminarán con esta cuenta:',
    cards: 'Tarjetas',
    timing:
      'Tus datos se borran de este teléfono de inmediato, y de nuestro servidor en un plazo de 30 días.',
    prompt: 'Escribe {{word}} para confirmar',
    offline: 'Necesitas conexión para eliminar tu cuenta.',
    confirm: 'Eliminar mi cuenta',
  },
  yourData: {
    title: 'Tus datos',
    summary: 'Qué guardamos y por qué',
    headline: 'Solo lo que tu curso necesita',
    introduction: 'Caplamp no tiene publicidad ni rastreo.',
    collected: 'Qué recopilamos y por qué',
    voice: {
      title: 'Grabaciones de voz',
      purpose:
        'Nuestro servidor convierte cada grabación en texto. Luego se borra, allí y en tu teléfono.',
      retention: 'Nunca se guardan',
    },
    account: {
      title: 'Cuenta y ajustes',
      purpose:
        'Tu correo, nombre, áreas de trabajo, idioma, zona horaria, recordatorio y un código al azar de este teléfono. Sirven para iniciar sesión y adaptar tu plan.',
      retention: 'Hasta que elimines tu cuenta',
    },
    activity: {
      title: 'Respuestas y progreso',
      purpose:
        'El texto de tus respuestas, tus puntajes, repasos y días de práctica. Con ellos armamos tu plan, y un modelo de IA en nuestro servidor lee las respuestas para comentarlas.',
      retention: 'Hasta que elimines tu cuenta',
    },
    security: {
      title: 'Intentos de acceso',
      purpose:
        'Contamos los intentos por correo y dirección de red, para que nadie adivine tu código o contraseña.',
      retention: 'Hasta 2 días',
    },
    deletion: {
      title: 'Bórralos cuando quieras',
      location: 'Abre Ajustes y elige Eliminar cuenta.',
    },
    practice: {
      title: 'Solo es práctica de idioma',
      procedure:
        'Caplamp no es una capacitación de seguridad. El procedimiento de tu mina siempre va primero.',
      emergency:
        'Una llamada de emergencia de práctica no le llega a nadie. En una emergencia real, usa la radio o la alarma de tu mina.',
      review: 'El curso no ha sido revisado por un profesional de seguridad.',
    },
  },
};
