import type { Translation } from '../../translation';
import type { placement as english } from '../en/placement';

export const placement: Translation<typeof english> = {
  title: 'Prueba de nivel',
  introduction: {
    heading: 'Descubre tu nivel',
    length: '{{itemCount}} preguntas, unos\u00a015\u00a0minutos',
    adaptive: {
      title: 'Se adapta a ti',
      description: 'Algunas preguntas serán muy difíciles. Toca “No sé” en vez de adivinar.',
    },
    speaking: {
      title: 'Una respuesta oral',
      description: 'Es la última. Si no tienes micrófono o señal, escríbela.',
    },
    resume: {
      title: 'Pausa cuando quieras',
      description: 'Tienes 24 horas para terminar.',
    },
    expired:
      'Pasaron más de 24 horas desde que empezaste la prueba, así que hay que empezar de nuevo.',
    start: 'Empezar la prueba',
    startWithoutSound: 'Empezar sin sonido',
  },
  soundCheck: {
    title: 'Prueba de sonido',
    instruction: 'Reproduce el audio y ajusta el volumen.',
  },
  question: {
    next: 'Siguiente',
    unknown: 'No sé',
    speakingTip: 'Usa oraciones completas. Si escribes, no hay puntaje oral.',
    inaudible: 'No puedo oírlo',
  },
  unavailable: {
    title: 'La prueba no está disponible',
    message: 'Las preguntas aún no están en este teléfono. Conéctate y vuelve a intentarlo.',
  },
  result: {
    title: 'Tu resultado',
    level: 'Tu nivel de inglés',
    atWork: 'Qué significa en el trabajo',
    skills: 'Tus habilidades',
    beginnerNote: 'Es normal empezar con puntajes bajos. Tu plan parte de lo básico.',
    scale: 'Cada nivel suma {{points}} puntos, así que las preguntas difíciles valen más.',
    meanings: {
      A1: 'Estás empezando con letreros, números y órdenes cortas. Lo que sigue: decir quién eres, dónde estás y qué pasa.',
      A2: 'Puedes seguir instrucciones simples y hacer una llamada de radio de rutina. Lo que sigue: reportar una falla y entregar tu turno.',
      B1: 'Puedes entregar un turno, leer un permiso y reportar lo que pasó. Lo que sigue: explicar causas y entender a quien habla rápido.',
      B2: 'Puedes coordinar una cuadrilla, trabajar con procedimientos y cuestionar un plan inseguro. Lo que sigue: reportes precisos y mensajes implícitos.',
      C1: 'Puedes informar a la gerencia, evaluar evidencia y redactar una investigación. Lo que sigue: mantener esa precisión bajo presión.',
    },
  },
  retake: {
    untaken: 'Descubre tu nivel en unos 15\u00a0minutos',
    available: 'Ya puedes repetirla',
    scheduled: 'Puedes repetirla desde el {{date}}',
    interval: 'Una prueba cada {{dayCount}} días',
  },
};
