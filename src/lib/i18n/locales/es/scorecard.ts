import type { Translation } from '../../translation';
import type { scorecard as english } from '../en/scorecard';

export const scorecard: Translation<typeof english> = {
  title: 'Resultado',
  share: 'Compartir',
  retry: 'Repetir',
  verdict: {
    safetyErrors_one: '{{count}} error de seguridad por corregir',
    safetyErrors_other: '{{count}} errores de seguridad por corregir',
    unchecked: 'Aún falta una revisión',
    pending: 'Comentarios pendientes',
    safe: 'Terminaste de forma segura',
    corrected_one: 'Seguro tras {{count}}\u00a0corrección',
    corrected_other: 'Seguro tras {{count}}\u00a0correcciones',
    highScore: 'Muy bien',
    lowScore: 'Sigue practicando',
  },
  details: {
    penalty: 'Inglés {{languageScore}}, seguridad −{{penalty}}',
    languageOnly: 'El puntaje solo mide tu inglés',
    acceptedTurns: '{{passedTurnCount}} de {{turnCount}} aceptadas al primer intento',
    safeTurns: '{{passedTurnCount}} de {{turnCount}} respuestas seguras al primer intento',
    correctAnswers_zero: 'Ninguna respuesta correcta',
    correctAnswers_one: '{{count}} respuesta correcta',
    correctAnswers_other: '{{count}} respuestas correctas',
    provisional: 'Puntaje provisional',
  },
  uncheckedNotice_one:
    'A {{count}} respuesta le falta la revisión de seguridad en línea. Este resultado se actualizará al sincronizar.',
  uncheckedNotice_other:
    'A {{count}} respuestas les falta la revisión de seguridad en línea. Este resultado se actualizará al sincronizar.',
  pending: {
    saved: { title: 'Tu texto está guardado', message: 'La tarea ya cuenta.' },
    checking: { title: 'Lo estamos revisando', message: 'No hace falta que esperes aquí.' },
    offline: { title: 'Esperando conexión', message: 'Se enviará cuando tengas señal.' },
    result: { title: 'Puntaje final', message: 'Lo verás aquí, con un aviso en Hoy.' },
  },
  safetyError: {
    title: 'Error de seguridad',
    youSaid: 'Dijiste:',
    foundLater:
      'Se detectó después de la simulación, así que no resta puntos. Volverá en tu práctica de seguridad.',
  },
  maintain: {
    title: 'Mantén',
    detail: 'Sigue así',
    empty: 'Llegaste al final. Inténtalo de nuevo ahora que lo tienes fresco.',
  },
  correct: {
    title: 'Corrige',
    detail: 'Para la próxima',
    empty: 'Esta vez no hay correcciones de idioma.',
  },
  feedback: {
    radioProcedure_one: 'Diste tu indicativo y dijiste “over” en tu llamada.',
    radioProcedure_other: 'Diste tu indicativo y dijiste “over” en las {{count}} llamadas.',
    repeatRequested: 'Pediste que repitieran en vez de adivinar.',
    overAndOut: 'Di solo “over”: pide una respuesta, y “out” termina la llamada.',
    safeFirstAttempt: 'Bien al primer intento: {{practice}}',
    correctedOnRetry: 'Corregido al reintentar: {{practice}}',
    modelPhrase: 'Frase modelo',
    removedRule: 'una regla de seguridad',
    keyTermsUsed: 'Usaste los términos clave: {{terms}}.',
    keyTermsMissed: 'Usa las palabras que espera la cuadrilla:',
    factsMissed: 'A esta respuesta le faltó algo:',
  },
  report: {
    title: 'Reporte de incidente',
    learner: 'Tu reporte',
    model: 'Reporte modelo',
    missing: 'No lo reportaste',
  },
  addMissedTerms_one: 'Agregar {{count}} término al repaso',
  addMissedTerms_other: 'Agregar {{count}} términos al repaso',
  termsAdded: 'Agregado a tu repaso.',
};
