import type { Translation } from '../../translation';
import type { placement as english } from '../en/placement';

export const placement: Translation<typeof english> = {};
