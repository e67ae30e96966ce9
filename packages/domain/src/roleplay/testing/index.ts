/** Small scenarios in the catalogue's shape, for the tests of the reducer and of the screens. */

/** A translation is the English text with a language prefix: "es: Confirm the isolation." */
function addTranslations(fields: Record<string, string>) {
  const translate = (language: string) =>
    Object.fromEntries(
      Object.entries(fields).map(([name, text]) => [name, `${language}: ${text}`]),
    );
  return { ...fields, translations: { es: translate('es'), pt: translate('pt') } };
}

function createRule(id: string, detector: string, title: string, pattern: string) {
  return {
    id,
    code: id,
    detector,
    severity: id.startsWith('radio_') ? 'procedure' : 'life_critical',
    pattern,
    ...addTranslations({
      title,
      practice: `Practice of ${id}`,
      description: `Why ${id} matters.`,
      correctionHint: `How to correct ${id}.`,
    }),
  };
}

export const SAFETY_RULES = [
  createRule('isolation', 'keyword_required', 'Isolation is not confirmed', 'done: [isolated]'),
  createRule('no_lock', 'keyword_forbidden', 'Work without a lock', 'skip the lock'),
  createRule('shortcut', 'ai_check', 'Unsafe shortcut', 'Proposes a shortcut.'),
  createRule('read_back', 'keyword_required', 'Wrong read-back', '{location}'),
  createRule('radio_call_sign', 'keyword_required', 'No call sign', 'anywhere: {call_sign}'),
  createRule(
    'radio_over',
    'keyword_required',
    'The call has no ending',
    'ending: over\nending: over and out',
  ),
];

export const SYNONYM_GROUPS = [{ id: 'isolated', phrases: ['isolated', 'locked out'] }];

function createBranch(
  intent: string,
  nextNodeId: string,
  examples: string[],
  boardUpdates: object[] = [],
) {
  return { intent, nextNodeId, examples, boardUpdates };
}

/** The model phrase is the default branch's first example. */
function createNode(
  id: string,
  promptText: string,
  branches: ReturnType<typeof createBranch>[],
  fields = {},
) {
  const modelPhrase = branches[0]?.examples[0] ?? '';
  return {
    id,
    terminal: false,
    speaker: 'Supervisor',
    medium: 'in_person',
    promptAudioUrl: null,
    ...addTranslations({
      promptText,
      modelPhrase,
      situation: `Situation of ${id}`,
      task: `Task of ${id}`,
      hint: `Hint of ${id}`,
    }),
    values: {},
    safetyRuleIds: [],
    answerKey: { facts: [[modelPhrase]], keyTerms: [] },
    reportFieldIds: [],
    expectedIntents: branches.map(({ intent }) => intent),
    branches,
    ...fields,
  };
}

function createScenario(id: string, nodes: ReturnType<typeof createNode>[], fields = {}) {
  const ending = {
    id: `${id}.end`,
    terminal: true,
    speaker: 'Supervisor',
    medium: 'in_person',
    promptAudioUrl: null,
    ...addTranslations({ promptText: 'Good work.', outcome: 'Everyone goes home safe.' }),
  };
  return {
    id,
    domain: 'loto',
    setting: 'plant',
    level: 'A1',
    illustration: 'conveyor',
    ...addTranslations({ title: `Title of ${id}`, role: 'Fitter', goal: 'Work safely' }),
    keyPhrases: [{ phrase: 'Say again.', ...addTranslations({ note: 'Asks for a repeat' }) }],
    radio: null,
    report: null,
    board: null,
    startNodeId: nodes[0]?.id,
    nodes: [...nodes, ending],
    ...fields,
  };
}

export const ISOLATION_ANSWER = 'Conveyor 2 is isolated. My lock is on the isolator.';
export const START_ANSWER = 'I will change the roller now.';
export const HELP_ANSWER = 'I need a helper to lift it.';

export const LOCKOUT_SCENARIO = createScenario(
  'lockout',
  [
    createNode(
      'lockout.state',
      'What is the state of conveyor 2?',
      [
        createBranch(
          'confirm',
          'lockout.plan',
          [ISOLATION_ANSWER, 'It is locked out.'],
          [{ rowId: 'conveyor', detail: 'Your lock is on', status: 'isolated' }],
        ),
      ],
      {
        safetyRuleIds: ['isolation', 'no_lock', 'shortcut'],
        answerKey: { facts: [['isolated', 'locked out'], ['my lock']], keyTerms: ['isolator'] },
      },
    ),
    createNode(
      'lockout.plan',
      'What is next?',
      [
        createBranch('start', 'lockout.end', [START_ANSWER, 'I am ready to start the job.']),
        createBranch('ask_help', 'lockout.helper', [HELP_ANSWER, 'Please send help, it is heavy.']),
      ],
      { safetyRuleIds: ['no_lock'] },
    ),
    createNode('lockout.helper', 'What does your helper do first?', [
      createBranch('lock', 'lockout.end', ['She fits her own lock.']),
    ]),
  ],
  {
    board: {
      title: 'Plant board',
      rows: [
        {
          id: 'conveyor',
          kind: 'equipment',
          label: 'Conveyor 2',
          detail: 'Bad roller',
          status: 'waiting',
        },
      ],
    },
  },
);

export const READ_BACK_ANSWER = 'Dispatch, this is Truck 14. Holding at bench 50, over.';

export const RADIO_SCENARIO = createScenario(
  'radio',
  [
    createNode(
      'radio.hold',
      'Truck 14, hold at bench 50, over.',
      [createBranch('read_back', 'radio.end', [READ_BACK_ANSWER])],
      {
        speaker: 'Dispatch',
        medium: 'radio',
        values: { call_sign: ['Truck 14'], location: ['bench 50'] },
        safetyRuleIds: ['radio_call_sign', 'radio_over', 'read_back'],
        answerKey: { facts: [['bench 50']], keyTerms: [] },
      },
    ),
  ],
  { domain: 'radio', radio: { channel: 'Channel 3', callSign: 'Truck 14' } },
);

function createReportField(id: string, modelValue: string, question: string) {
  const texts = addTranslations({ label: `Label of ${id}`, fact: `Fact of ${id}`, question });
  return { id, modelValue, pattern: modelValue, ...texts };
}

export const INCIDENT_SCENARIO = createScenario(
  'incident',
  [
    createNode(
      'incident.report',
      'What happened?',
      [createBranch('report', 'incident.end', ['A fitter cut his hand at mill 2.'])],
      {
        safetyRuleIds: ['no_lock'],
        reportFieldIds: ['what', 'where'],
      },
    ),
  ],
  {
    domain: 'incident_report',
    report: {
      fields: [
        createReportField('what', 'cut his hand', 'What is the injury?'),
        createReportField('where', 'mill 2', 'Where is he?'),
      ],
    },
  },
);
