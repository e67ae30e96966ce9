import type { Translation } from '../../translation';
import type { drill as english } from '../en/drill';

export const drill: Translation<typeof english> = {
  title: 'Práctica de seguridad',
  schedule: {
    passes: '{{passCount}} de {{requiredCount}} superadas',
    due: 'Para hoy',
    next: 'Próxima: {{date}}',
    mastered: 'Dominada',
  },
  summary: {
    title: 'Práctica terminada',
    message: 'Di una frase bien a la primera en tres prácticas para dominarla.',
    extraMessage: 'Esta fue una práctica extra. Un acierto solo cuenta desde la fecha programada.',
    passed: 'Bien a la primera',
    returns: 'Esta volverá',
  },
  empty: {
    title: 'No hay prácticas pendientes',
    message:
      'Una respuesta que tengas que repetir en una simulación vuelve aquí después de 1, 3 y 7 días.',
  },
  phrases: {
    title: 'Frases de seguridad',
    counts: 'Dominadas: {{masteredCount}} de {{phraseCount}}',
    scheduled: 'Por practicar',
    passed: 'Bien a la primera',
    mastered: 'Dominadas',
    otherRules: 'También: {{practices}}',
    practise: 'Practicar ahora',
    empty: {
      title: 'Aún no hay frases de seguridad',
      message:
        'Termina una simulación. Aquí se reunirán las frases que dominas y las que debes practicar.',
      action: 'Elegir una simulación',
    },
  },
};
