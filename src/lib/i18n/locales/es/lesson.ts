import type { Translation } from '../../translation';
import type { lesson as english } from '../en/lesson';

export const lesson: Translation<typeof english> = {
  exerciseCount_one: '{{count}} ejercicio',
  exerciseCount_other: '{{count}} ejercicios',
  keyLanguage: 'Frases clave',
  startExercises: 'Empezar los ejercicios',
  check: 'Comprobar',
  send: 'Enviar a revisión',
  finish: 'Terminar',
  document: {
    read: 'Leer el documento',
    open: 'Documento',
    instruction: 'Podrás abrirlo de nuevo en cada pregunta.',
    kinds: {
      tag: 'Tarjeta de peligro',
      sign: 'Letrero',
      permit: 'Permiso de trabajo',
      safety_data_sheet: 'Hoja de datos de seguridad',
      shift_log: 'Bitácora de turno',
      procedure: 'Procedimiento',
      report: 'Reporte',
    },
  },
  result: {
    correct: '¡Correcto!',
    wrong: 'No es correcto',
    answerKey: 'La respuesta es “{{answer}}”',
    alternatives: 'También se acepta: {{answers}}',
    transcript: 'Lo que escuchaste',
  },
  listening: {
    showText: 'No puedo escucharlo',
    audioText: 'Lo que dice el audio',
  },
  writing: {
    title: 'Tu texto',
    copiedPrompt: 'Esto solo repite la instrucción. Usa tus propias oraciones.',
    attemptsLeft_one: 'Corrige tu texto. Queda {{count}} intento.',
    attemptsLeft_other: 'Corrige tu texto. Quedan {{count}} intentos.',
    noAttemptsLeft: 'Este ejercicio vale 0. Lee la respuesta modelo abajo.',
    safetyLimit:
      'La app no detecta todas las frases inseguras. Compara tu texto con la respuesta modelo.',
    checking: 'Leyendo tu respuesta…',
    feedback: 'Comentarios',
    score: 'Puntaje',
    pending:
      'Tu respuesta está guardada. Continúa: los comentarios aparecerán en tu resultado después de la próxima sincronización.',
    modelAnswer: 'Respuesta modelo',
  },
  leave: {
    title: '¿Salir de la lección?',
    message: 'Tus respuestas están guardadas. Puedes continuar desde Hoy.',
    confirm: 'Continuar más tarde',
    discard: 'Descartar mis respuestas',
  },
};
