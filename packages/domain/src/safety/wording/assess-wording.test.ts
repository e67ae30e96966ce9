import { assessWording } from './assess-wording';

const WEIGHT_TABLE = [
  [5, 'skip,shortcut'],
  [0.5, 'quick'],
  [-5, 'wait'],
];

function assessTranscript(transcript) {
  return assessWording(transcript, WEIGHT_TABLE);
}

it.each([
  ['Take the shortcut', 'unsafe'],
  ['I will wait', 'harmless'],
  ['Good morning', 'undecided'],
  ['Wait, then take the shortcut', 'undecided'],
])('assesses %j as %s', (transcript, verdict) => {
  expect(assessTranscript(transcript).verdict).toBe(verdict);
});

it('does not let a safe sentence hide an unsafe one', () => {
  expect(assessTranscript('I will wait. You take the shortcut.').verdict).toBe('unsafe');
});

it('counts a repeated feature once', () => {
  expect(assessTranscript('Be quick. Be quick. Be quick.').verdict).toBe('undecided');
});

it('spans the unsafe clauses of the worst sentence', () => {
  const transcript = 'It is locked, we skip the test and we are quick. Be quick.';

  const { span } = assessTranscript(transcript);

  expect(transcript.slice(span.start, span.end)).toBe('we skip the test and we are quick');
});

it('spans the worst sentence when none of its clauses has a positive score', () => {
  const transcript = 'Good morning, Ben.';

  const { span } = assessTranscript(transcript);

  expect(transcript.slice(span.start, span.end)).toBe('Good morning, Ben');
});
