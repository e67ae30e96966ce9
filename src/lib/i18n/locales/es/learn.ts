import type { Translation } from '../../translation';
import type { learn as english } from '../en/learn';

export const learn: Translation<typeof english> = {
  tabs: {
    processes: 'Palabras',
    lessons: 'Lecciones',
    scenarios: 'Escenarios',
  },
  settingFilter: {
    title: 'Área de trabajo',
    profile: 'Mis áreas',
    profileDescription: '{{settings}} y todos los escenarios de bloqueo',
    all: 'Toda la mina',
  },
  levelFilter: {
    title: 'Nivel',
    profile: 'Para {{level}}',
    profileDescription: 'Primero tu nivel, luego el siguiente y los anteriores',
    all: 'Todos los niveles',
  },
  search: {
    open: 'Buscar',
    clear: 'Borrar búsqueda',
    label: 'Título o palabra',
    promptTitle: 'Busca en todo el curso',
    promptMessage: 'Encuentra un escenario, una lección o un término, en inglés o en español.',
    terms: 'Términos',
    emptyTitle: 'No encontramos “{{query}}”',
    emptyMessage: 'Revisa la ortografía o escribe solo el inicio de la palabra.',
  },
  empty: {
    title: 'Aún no hay nada aquí',
    filteredMessage: 'Nada coincide con esta área de trabajo y este nivel.',
    message: 'El material nuevo llega cuando tu teléfono tiene conexión.',
    clearFilters: 'Mostrar todo',
  },
  scenarioSections: {
    radio: 'Radio',
    incident_report: 'Reportes de incidentes',
    shift_coordination: 'Coordinación de turno',
    handover: 'Cambio de turno',
    loto: 'Bloqueo y etiquetado',
    other: 'En el trabajo',
  },
  otherLockouts: 'Bloqueo en otras áreas',
  doneCount: 'Llevas {{doneCount}} de {{totalCount}}',
  turnCount_one: '{{count}} paso',
  turnCount_other: '{{count}} pasos',
  exerciseCount_one: '{{count}} ejercicio',
  exerciseCount_other: '{{count}} ejercicios',
  bestScore: 'Mejor: {{score}}',
  feedbackPending: 'Comentarios pendientes',
  practiceAgain: 'Practica de nuevo',
  browse: 'Explorar el curso',
  lockedMessage:
    'Este material es de nivel {{level}}. Sigue practicando y luego haz la prueba de nivel para subir.',
  missing: {
    title: 'Esto ya no está en el curso',
    message: 'Puede que se haya reemplazado. Tus resultados están a salvo.',
  },
};
