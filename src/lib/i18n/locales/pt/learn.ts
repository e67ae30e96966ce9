import type { Translation } from '../../translation';
import type { learn as english } from '../en/learn';

export const learn: Translation<typeof english> = {
  tabs: {
    processes: 'Palavras',
    lessons: 'Lições',
    scenarios: 'Cenários',
  },
  settingFilter: {
    title: 'Área de trabalho',
    profile: 'Minhas áreas',
    profileDescription: '{{settings}} e todos os cenários de bloqueio',
    all: 'Toda a mina',
  },
  levelFilter: {
    title: 'Nível',
    profile: 'Para {{level}}',
    profileDescription: 'Primeiro o seu nível, depois o seguinte e os anteriores',
    all: 'Todos os níveis',
  },
  search: {
    open: 'Buscar',
    clear: 'Limpar busca',
    label: 'Título ou palavra',
    promptTitle: 'Busque em todo o curso',
    promptMessage: 'Encontre um cenário, uma lição ou um termo, em inglês ou em português.',
    terms: 'Termos',
    emptyTitle: 'Não encontramos “{{query}}”',
    emptyMessage: 'Confira a grafia ou digite só o começo da palavra.',
  },
  empty: {
    title: 'Ainda não há nada aqui',
    filteredMessage: 'Nada corresponde a esta área de trabalho e a este nível.',
    message: 'O material novo chega quando o seu celular tem conexão.',
    clearFilters: 'Mostrar tudo',
  },
  scenarioSections: {
    radio: 'Rádio',
    incident_report: 'Relatórios de incidentes',
    shift_coordination: 'Coordenação de turno',
    handover: 'Passagem de turno',
    loto: 'Bloqueio e etiquetagem',
    other: 'No trabalho',
  },
  otherLockouts: 'Bloqueio em outras áreas',
  doneCount: 'Fez {{doneCount}} de {{totalCount}}',
  turnCount_one: '{{count}} fala',
  turnCount_other: '{{count}} falas',
  exerciseCount_one: '{{count}} exercício',
  exerciseCount_other: '{{count}} exercícios',
  bestScore: 'Melhor: {{score}}',
  feedbackPending: 'Feedback pendente',
  practiceAgain: 'Pratique de novo',
  browse: 'Explorar o curso',
  lockedMessage:
    'Este material é do nível {{level}}. Continue praticando e depois faça o teste de nivelamento para subir.',
  missing: {
    title: 'Isto não está mais no curso',
    message: 'Pode ter sido substituído. Seus resultados estão seguros.',
  },
};
