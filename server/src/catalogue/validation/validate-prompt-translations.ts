import type { Level } from '@caplamp/domain/common';
import { hasSingleGap } from '@caplamp/domain/lesson';

import type { AuthoredItem, Lesson, PlacementItem } from '../items';
import { formatValue, prefixIssues, type ValidationIssue } from './issues';
import { validateBoardTranslations } from './validate-panels';

type Exercise = Lesson['exercises'][number];

const BEGINNER_LEVELS: Level[] = ['A1', 'A2'];

export function* validateExerciseTranslations({
  translations,
}: Exercise): Iterable<ValidationIssue> {
  if ((translations.es.prompt === undefined) !== (translations.pt.prompt === undefined)) {
    yield { path: 'translations', message: 'Expected prompt in both es and pt, or in neither' };
  }
  for (const [language, { prompt }] of Object.entries(translations)) {
    if (prompt && hasSingleGap(prompt)) {
      yield {
        path: `translations.${language}.prompt`,
        message: `A translated gap sentence reveals the answer (value: ${formatValue(prompt)})`,
      };
    }
  }
}

function requirePrompt({ translations }: Exercise | PlacementItem, condition: string) {
  if (translations?.es.prompt) return [];
  return [{ path: 'translations', message: `es.prompt and pt.prompt are required ${condition}` }];
}

function validateTaskCoverage(question: Exercise | PlacementItem): ValidationIssue[] {
  return question.type === 'free_text' ? requirePrompt(question, 'when type is "free_text"') : [];
}

function validateExerciseCoverage(exercise: Exercise, level: Level): ValidationIssue[] {
  if (BEGINNER_LEVELS.includes(level) && !hasSingleGap(exercise.prompt)) {
    return requirePrompt(exercise, `at level ${level} when the prompt has no gap`);
  }
  return validateTaskCoverage(exercise);
}

/** Reports each prompt or board text of the item that must have a translation and has none. */
export function validateTranslationCoverage({ kind, data }: AuthoredItem): ValidationIssue[] {
  switch (kind) {
    case 'scenario':
      return validateBoardTranslations(data);
    case 'lesson':
      return data.exercises.flatMap((exercise) =>
        prefixIssues(`exercises[${exercise.id}]`, validateExerciseCoverage(exercise, data.level)),
      );
    case 'placement_item':
      return validateTaskCoverage(data);
    default:
      return [];
  }
}
