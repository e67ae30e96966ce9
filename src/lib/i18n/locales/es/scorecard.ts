import type { Translation } from '../../translation';
import type { scorecard as english } from '../en/scorecard';

export const scorecard: Translation<typeof english> = {};
