import { describe, expect, it } from 'vitest';

import { copyFixtureContent, FIXTURE_DIRECTORY } from '../../../test/catalogue-fixtures';
import { loadContent, validateContent } from '../content/load-content';

const findErrors = (directory) => validateContent(loadContent(directory)).errors;

/** By fixture file: the defect, the text to replace, its replacement and the expected error. */
const DEFECTS = {
  'scenarios/pump-lockout.yaml': [
    ['an unknown start node', /startNodeId: .*/, 'startNodeId: x', '"x" is not an answer node'],
    ['an unknown next node', /nextNodeId: .*/, 'nextNodeId: x', 'Unknown node "x"'],
    [
      'an unreachable node',
      /nextNodeId: .*/,
      'nextNodeId: pump-lockout.helped',
      'nodes[pump-lockout.started]: No branch reaches',
    ],
    ['a cycle', /nextNodeId: .*/, 'nextNodeId: pump-lockout.confirm', 'Every path must end'],
    ['a repeated intent', 'ask_for_help', 'start_work', 'Duplicate "start_work"'],
    ['the reserved intent', 'ask_for_help', 'request_repeat', 'is reserved'],
    ["another scenario's node id", /pump-lockout.helped/g, 'spill-report.closed', 'also used by'],
    ['a radio scenario without radio', 'domain: loto', 'domain: radio', 'radio: Required'],
    ['an incident without a report', 'loto', 'incident_report', 'report: Required'],
    ['a handover without a board', 'loto', 'handover', 'board: Required'],
    ['shift coordination without a board', 'loto', 'shift_coordination', 'board: Required'],
    ['an unknown rule', 'unsafe-shortcut', 'typo', 'Safety rule "typo" is missing'],
    ['a life-critical ai_check alone', 'isolation-confirmed, ', '', 'needs a keyword rule too'],
    [
      'an unsafe model phrase',
      'modelPhrase: The pump is isolated.',
      'modelPhrase:',
      'modelPhrase: "I am ready to start work." violates safety rule "isolation-confirmed"',
    ],
    ['an unsafe example', 'It is locked out and I', 'I', '"I am ready." violates safety rule'],
    [
      "another branch's model phrase",
      /modelPhrase: .*/,
      'modelPhrase: It is locked out. Please send help.',
      'Please send help." matches',
    ],
  ],
  'scenarios/spill-report.yaml': [
    ['a radio node without "over"', ', radio-over', '', 'with code "radio_over"'],
    ['a radio node without a call sign', 'radio-call-sign, ', '', 'with code "radio_call_sign"'],
    ['a missing value', 'call_sign:', 'callsign:', 'Safety rule "radio-call-sign": '],
    ['an unknown board row', 'rowId: ramp', 'rowId: road', 'Unknown board row "road"'],
    ['an unknown report field', '[where]', '[when]', 'Unknown report field "when"'],
    ['an unfilled report field', 'pattern: north ramp', 'pattern: crusher', 'No model phrase'],
    ['an invalid report pattern', 'pattern: north ramp', `pattern: '[typo]'`, 'typo'],
  ],
  'safety-rules/isolation-confirmed.yaml': [
    ['an unknown synonym group', '[isolated]', '[typo]', 'isolation-confirmed.yaml: pattern: '],
    [
      'a rejected passing example',
      'pump is isolated',
      'pump is off',
      'The rule rejects "The pump is off."',
    ],
    ['an accepted failing example', 'not isolated', 'locked out', 'The rule accepts'],
  ],
  'synonym-groups/isolated.yaml': [
    ['an unknown nested group', 'locked out', `'[typo]'`, 'isolated.yaml: phrases: '],
  ],
  'lessons/handover-note.yaml': [
    ['a repeated exercise id', 'note.gap', 'note.write', 'Duplicate "handover-note.write"'],
    ['a key that is no option', 'Key: Pump 4', 'Key: Pump 5', '"Pump 5" is not one of the options'],
    ['a repeated option', 'Mill 1', 'pump 4', 'options: Duplicate "pump 4"'],
    ['no gap', '___', 'use', 'Expected exactly one "___"'],
    ['two gaps', '___', '___ ___', 'Expected exactly one "___"'],
    ['audio without text', 'type: choice', 'type: audio_choice', 'audioText: Required'],
    ['free text without a model answer', /modelAnswer: .*/, '', 'modelAnswer: Required'],
  ],
  'placement-items/b1-must.yaml': [
    ['a gap with options', 'type: choice', 'type: gap', 'options: Not allowed'],
    ['listening without audio', 'grammar', 'listening', 'audioText: Required'],
    ['a spoken choice', 'grammar', 'speaking', 'require each other'],
    [
      'a translated choice',
      'type: choice',
      'type: choice\ntranslations: { es: { prompt: Elige. }, pt: { prompt: Escolha. } }',
      'translations: Not allowed',
    ],
  ],
};

it('accepts the fixture course', () => {
  expect(findErrors(FIXTURE_DIRECTORY)).toEqual([]);
});

describe.each(Object.entries(DEFECTS))('%s', (filePath, defects) => {
  it.each(defects)('rejects %s', (_name, searchText, replacement, expectedError) => {
    const content = copyFixtureContent();
    content.replaceText(filePath, searchText, replacement);

    expect(findErrors(content.directory)).toContainEqual(expect.stringContaining(expectedError));
  });
});

it('rejects an id that a lesson and a vocabulary set share', () => {
  const content = copyFixtureContent();
  const setText = content.readFile('vocab-sets/lockout-words.yaml');
  content.writeFile(
    'vocab-sets/handover-note.yaml',
    setText.replace('lockout-words', 'handover-note'),
  );

  expect(findErrors(content.directory)).toContain(
    'lessons/handover-note.yaml: id: Id "handover-note" is also used by vocab_set "handover-note"',
  );
});
