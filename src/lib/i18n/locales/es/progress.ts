import type { Translation } from '../../translation';
import type { progress as english } from '../en/progress';

export const progress: Translation<typeof english> = {
  stats: {
    level: 'Nivel',
    streak: 'Racha',
    bestStreak: 'Mejor racha',
  },
  chart: {
    title: 'Últimos 30 días',
    tasks_zero: 'Sin tareas',
    tasks_one: '{{count}} tarea',
    tasks_other: '{{count}} tareas',
    previousDay: 'Día anterior',
    nextDay: 'Día siguiente',
  },
  averages: {
    title: 'Puntajes promedio',
    speakingNote: '“Oral” mide tu inglés en las simulaciones, hablado o escrito.',
    noScore: 'Aún sin puntaje',
  },
  scorecards: {
    title: 'Resultados',
    pending: 'Comentarios pendientes',
    safetyErrors_one: '{{count}} error de seguridad',
    safetyErrors_other: '{{count}} errores de seguridad',
    corrections_one: '{{count}} corrección',
    corrections_other: '{{count}} correcciones',
    unchecked: 'Falta una revisión',
    revised: 'Actualizado',
    updated_one: '{{count}} resultado actualizado',
    updated_other: '{{count}} resultados actualizados',
    all: 'Todos los resultados',
    loadMore: 'Ver resultados anteriores',
  },
  empty: {
    title: 'Tu progreso empieza aquí',
    message: 'Termina una tarea para ver tu actividad, tus puntajes y tus resultados.',
    action: 'Abrir el plan de hoy',
  },
};
