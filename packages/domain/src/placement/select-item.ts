import { getLevelDifference, hashText, shiftLevel, type Level } from '../common';
import type { PlacementItem, PlacementResponse, PlacementState } from './types';

export const PLACEMENT_ITEM_COUNT = 30;
const START_LEVEL: Level = 'B1';

function getTargetLevel(responses: readonly PlacementResponse[]): Level {
  return responses.reduce((level, { correct }) => shiftLevel(level, correct ? 1 : -1), START_LEVEL);
}

function filterByLowestCost(
  items: readonly PlacementItem[],
  getCost: (item: PlacementItem) => number,
): PlacementItem[] {
  const lowestCost = Math.min(...items.map(getCost));
  return items.filter((item) => getCost(item) === lowestCost);
}

/** Returns null after the spoken item, or when `bank` has no unused item. */
export function selectNextItem(
  bank: readonly PlacementItem[],
  { id, responses, inaudibleItemIds, isListeningEnabled }: Omit<PlacementState, 'currentItem'>,
): PlacementItem | null {
  const hasSpokenItem = responses.some(({ skill }) => skill === 'speaking');
  if (hasSpokenItem || responses.length === PLACEMENT_ITEM_COUNT) return null;

  const usedIds = new Set([...inaudibleItemIds, ...responses.map(({ itemId }) => itemId)]);
  const candidates = bank.filter(
    (item) => !usedIds.has(item.id) && (isListeningEnabled || item.skill !== 'listening'),
  );

  const isLastItem = responses.length === PLACEMENT_ITEM_COUNT - 1;
  const targetLevel = getTargetLevel(responses);
  const listBandResponses = (band: Level) => responses.filter(({ level }) => level === band);
  const isTypedItemDue = (band: Level) => listBandResponses(band).length % 2 === 0;

  // In order of priority. Each is a preference, so an exhausted band falls back to the nearest one.
  const costFunctions: ((item: PlacementItem) => number)[] = [
    (item) => ((item.skill === 'speaking') === isLastItem ? 0 : 1),
    (item) => Math.abs(getLevelDifference(item.level, targetLevel)),
    (item) => ((item.type === 'gap') === isTypedItemDue(item.level) ? 0 : 1),
    (item) => listBandResponses(item.level).filter(({ skill }) => skill === item.skill).length,
    (item) => responses.filter(({ skill }) => skill === item.skill).length,
    (item) => hashText(`${item.id}:${id}`),
  ];
  return costFunctions.reduce(filterByLowestCost, candidates)[0] ?? null;
}
