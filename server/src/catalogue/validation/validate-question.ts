import type { PlacementItem } from '../items';
import { formatValue, validateUniqueness, type ValidationIssue } from './issues';

type Question = Omit<PlacementItem, 'level' | 'skill' | 'translations'>;
type FieldName = keyof Question;

const FIELDS_BY_TYPE: Record<Question['type'], { required: FieldName[]; unused: FieldName[] }> = {
  choice: {
    required: ['options', 'answerKey'],
    unused: ['acceptedAnswers', 'modelAnswer', 'expectedFacts'],
  },
  audio_choice: {
    required: ['options', 'answerKey', 'audioText'],
    unused: ['acceptedAnswers', 'modelAnswer', 'expectedFacts'],
  },
  gap: { required: ['answerKey'], unused: ['options', 'modelAnswer', 'expectedFacts'] },
  free_text: {
    required: ['modelAnswer', 'expectedFacts'],
    unused: ['options', 'answerKey', 'acceptedAnswers'],
  },
};

export function* validateQuestion(question: Question): Iterable<ValidationIssue> {
  const { type, prompt, options, answerKey } = question;

  for (const field of FIELDS_BY_TYPE[type].required) {
    if (!question[field]?.length) yield { path: field, message: `Required when type is "${type}"` };
  }
  for (const field of FIELDS_BY_TYPE[type].unused) {
    if (question[field]?.length) {
      yield { path: field, message: `Not allowed when type is "${type}"` };
    }
  }

  if (options) {
    yield* validateUniqueness(
      'options',
      options.map((option) => option.toLowerCase()),
    );
    if (answerKey && !options.includes(answerKey)) {
      yield { path: 'answerKey', message: `${formatValue(answerKey)} is not one of the options` };
    }
  }

  const gaps = prompt.match(/_{2,}/g) ?? [];
  if (type === 'gap' && (gaps.length !== 1 || gaps[0] !== '___')) {
    yield { path: 'prompt', message: `Expected exactly one "___" in ${formatValue(prompt)}` };
  }
}

export function* validatePlacementItem(item: PlacementItem): Iterable<ValidationIssue> {
  yield* validateQuestion(item);
  if ((item.skill === 'speaking') !== (item.type === 'free_text')) {
    yield { path: 'type', message: 'Type "free_text" and skill "speaking" require each other' };
  }
  if (item.skill === 'listening' && !item.audioText) {
    yield { path: 'audioText', message: 'Required when skill is "listening"' };
  }
  if (item.type !== 'free_text' && item.translations) {
    yield { path: 'translations', message: `Not allowed when type is "${item.type}"` };
  }
}
