import type { Translation } from '../../translation';
import type { roleplay as english } from '../en/roleplay';

export const roleplay: Translation<typeof english> = {
  brief: {
    role: 'Tu papel',
    goal: 'Tu objetivo',
    keyPhrases: 'Frases clave',
    turnCount_one: '{{count}} paso',
    turnCount_other: '{{count}} pasos',
    callsReachNobody: 'Una llamada de emergencia de práctica no le llega a nadie.',
    locked: 'Practica en tu nivel y luego repite la prueba de nivel.',
    start: 'Empezar la simulación',
    resume: 'Seguir en el paso {{turnNumber}} de {{turnCount}}',
    restart: 'Empezar de nuevo',
    restartTitle: '¿Empezar de nuevo?',
    restartMessage: 'Volverás al primer paso y perderás tus respuestas.',
    restartConfirm: 'Sí, empezar de nuevo',
  },
  prompt: {
    translate: 'Traducir',
    hidden: 'Escucha la llamada.',
    showText: 'Ver texto',
  },
  task: {
    title: 'Tu tarea',
    followUp: 'Da el dato que falta con una frase completa.',
  },
  hint: {
    title: 'Pista',
    followUp: 'Usa estas palabras: “{{words}}”',
  },
  suggestion: '¿Quisiste decir esto? Toca para enviarlo.',
  modelPhrase: 'Frase modelo',
  answer: {
    checking: 'Revisando tu respuesta',
    corrected: 'Corregido. Muy bien.',
    practiced: 'Esa es la forma segura',
    unmatched: 'Aún falta algo. Mira la pista.',
    repeat_requested: 'Bien: pregunta, no adivines',
  },
  safety: {
    error: 'Error de seguridad',
    recorded: 'Error de seguridad registrado',
    reasons: {
      missing: 'Esto falta en tu respuesta.',
      missing_from_task: 'Tu tarea era: {{task}}',
      negated: '“{{quote}}” dice lo contrario de lo necesario.',
      uncertain: '“{{quote}}” es una suposición, no un hecho.',
      incomplete_action: 'Dijiste “{{quote}}”, pero no que ya está hecho.',
      value_mismatch: 'Dijiste “{{quote}}”, pero es “{{expectedValue}}”.',
      unsafe_action: '“{{quote}}” no es seguro aquí.',
      unsafe_answer: 'Tu respuesta no es segura aquí.',
    },
    alsoFix: 'Corrige también',
    completePhrase: 'Completa esta frase',
    retryCount: 'Reintento {{retryNumber}} de {{maxRetryCount}}',
    noRetriesLeft: 'No quedan reintentos',
    sayCorrectly: 'Decirlo correctamente',
    practiceInstruction: 'Repite la frase modelo. No cuenta para el puntaje.',
  },
  radio: {
    callSign: 'Tú: {{callSign}}',
    options: 'Opciones de radio',
    squelch: {
      title: 'Tonos de radio',
      description: 'Antes y después de cada llamada',
    },
    noise: {
      title: 'Ruido de radio',
      description: 'Más difícil de oír, como en un turno real',
    },
    listenOnly: {
      title: 'Solo escuchar',
      description: 'Oculta el texto de cada llamada nueva',
    },
    passed: {
      radio_call_sign: 'Indicativo',
      radio_message: 'Mensaje',
      radio_over: 'Over',
    },
    failed: {
      radio_call_sign: 'Corrige el indicativo',
      radio_message: 'Corrige el mensaje',
      radio_over: 'Falta “over”',
    },
  },
  report: {
    title: 'Tu reporte',
    filledCount: '{{filledCount}} de {{fieldCount}}',
    empty: 'Falta decirlo',
    scene: 'Escena',
    sceneTitle: 'Lo que ves',
  },
  board: {
    updateCount_one: '{{count}} cambio',
    updateCount_other: '{{count}} cambios',
    statuses: {
      available: 'Disponible',
      assigned: 'Asignado',
      running: 'En marcha',
      done: 'Listo',
      waiting: 'En espera',
      resting: 'En descanso',
      isolated: 'Aislado',
      out_of_service: 'Fuera de servicio',
      no_entry: 'No entrar',
      missing: 'Falta',
    },
  },
  ending: {
    title: 'Simulación terminada',
    openScorecard: 'Ver mi resultado',
  },
  singleTurn: {
    passed: 'Respuesta segura al primer intento.',
    failed: 'Este paso volverá para que lo logres al primer intento.',
    unchecked:
      'Esta respuesta necesita la revisión de seguridad en línea, así que no cuenta como acierto. Repítela cuando tengas conexión.',
  },
  leave: {
    title: '¿Salir de la simulación?',
    saved: 'Las respuestas que enviaste están guardadas. Puedes seguir desde este paso.',
    notStarted: 'Aún no has enviado una respuesta. Puedes volver cuando quieras.',
    confirm: 'Salir',
    cancel: 'Seguir practicando',
  },
};
