import { isAnswerCorrect, isPromptCopy } from '../lesson';
import { scoreAgainstAnswerKey, type LanguageRule } from '../scoring';
import { selectNextItem } from './select-item';
import type { PlacementItem, PlacementState } from './types';

interface PlacementCatalogue {
  placementItems: readonly PlacementItem[];
  languageRules: readonly LanguageRule[];
}

export interface PlacementAnswer {
  /** Empty for "I don't know". */
  text: string;
  isSpoken?: boolean;
  /** The language model's score for free text. Without it, the answer key scores the text. */
  modelScore?: number;
}

const MIN_CORRECT_SCORE = 70;
/** One inaudible item can be passing noise. At this count, the test stops using audio. */
const MAX_INAUDIBLE_ITEM_COUNT = 2;

export function startPlacement(
  { placementItems }: PlacementCatalogue,
  input: Pick<PlacementState, 'id' | 'startedAt' | 'isListeningEnabled'>,
): PlacementState {
  const state = { ...input, inaudibleItemIds: [], responses: [], speechScore: null };
  return { ...state, currentItem: selectNextItem(placementItems, state) };
}

function scoreAnswer(
  item: PlacementItem,
  { text, modelScore }: PlacementAnswer,
  languageRules: readonly LanguageRule[],
): number {
  if (item.type !== 'free_text') return isAnswerCorrect(item, text) ? 100 : 0;
  if (text === '' || isPromptCopy(item.prompt, text)) return 0;
  const answerKey = { facts: item.expectedFacts, keyTerms: [] };
  return modelScore ?? scoreAgainstAnswerKey({ transcript: text, answerKey, languageRules }).score;
}

export function answerCurrentItem(
  { placementItems, languageRules }: PlacementCatalogue,
  state: PlacementState,
  answer: PlacementAnswer,
): PlacementState {
  if (!state.currentItem) return state;
  const { id: itemId, level, skill } = state.currentItem;
  const score = scoreAnswer(state.currentItem, answer, languageRules);
  const response = {
    itemId,
    level,
    skill,
    answer: answer.text,
    correct: score >= MIN_CORRECT_SCORE,
  };
  const nextState = {
    ...state,
    responses: [...state.responses, response],
    speechScore: answer.isSpoken ? score : null,
  };
  return { ...nextState, currentItem: selectNextItem(placementItems, nextState) };
}

/** Replaces the current item with one that has no audio, at the same difficulty. */
export function swapInaudibleItem(
  { placementItems }: PlacementCatalogue,
  state: PlacementState,
): PlacementState {
  if (!state.currentItem) return state;
  const inaudibleItemIds = [...state.inaudibleItemIds, state.currentItem.id];
  return {
    ...state,
    inaudibleItemIds,
    isListeningEnabled: inaudibleItemIds.length < MAX_INAUDIBLE_ITEM_COUNT,
    currentItem: selectNextItem(placementItems, { ...state, isListeningEnabled: false }),
  };
}
