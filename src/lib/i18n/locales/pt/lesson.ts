import type { Translation } from '../../translation';
import type { lesson as english } from '../en/lesson';

export const lesson: Translation<typeof english> = {};
