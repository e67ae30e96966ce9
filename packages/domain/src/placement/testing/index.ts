import { LEVELS, type Level, type PlacementSkill } from '../../common';
import { createQuestion, FREE_TEXT_QUESTION } from '../../lesson/testing';
import type { PlacementItem } from '../types';

function createKeyedItems(level: Level, skill: PlacementSkill, length: number): PlacementItem[] {
  return Array.from({ length }, (_, index) => {
    const isTyped = level === 'C1' || index % 2 === (skill === 'grammar' ? 1 : 0);
    const choiceType = skill === 'listening' ? 'audio_choice' : 'choice';
    const question = createQuestion({
      id: `${level}-${skill}-${index}`.toLowerCase(),
      type: isTyped ? 'gap' : choiceType,
      prompt: `${level} ${skill} item ${index} is ___.`,
      options: isTyped ? null : ['right', 'wrong', 'other'],
      answerKey: 'right',
      audioText: skill === 'listening' ? 'The answer is right.' : null,
    });
    return { ...question, level, skill };
  });
}

/** Has the proportions of the course's bank. Each prompt starts with its level; each key is "right". */
export const PLACEMENT_ITEMS: PlacementItem[] = LEVELS.flatMap((level) => [
  ...createKeyedItems(level, 'vocabulary', 13),
  ...createKeyedItems(level, 'grammar', 13),
  ...createKeyedItems(level, 'listening', 10),
  {
    ...FREE_TEXT_QUESTION,
    id: `${level.toLowerCase()}-speaking`,
    prompt: `${level} ${FREE_TEXT_QUESTION.prompt}`,
    level,
    skill: 'speaking',
  },
]);
