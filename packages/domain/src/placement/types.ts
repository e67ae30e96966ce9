import type { Level, PlacementSkill, Timestamp } from '../common';
import type { Question } from '../lesson';

export interface PlacementItem extends Question {
  level: Level;
  skill: PlacementSkill;
}

export interface PlacementResponse {
  itemId: string;
  level: Level;
  skill: PlacementSkill;
  /** Empty for "I don't know". */
  answer: string;
  correct: boolean;
}

export interface PlacementState {
  id: string;
  startedAt: Timestamp;
  isListeningEnabled: boolean;
  /** Listening items that were swapped. They are neither scored nor asked again. */
  inaudibleItemIds: string[];
  responses: PlacementResponse[];
  /** The score of the last item from 0 to 100, or null unless it was answered by voice. */
  speechScore: number | null;
  /** A copy, so that a catalogue update cannot change it. Null when the test is finished. */
  currentItem: PlacementItem | null;
}
