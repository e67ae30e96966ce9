import type { Translation } from '../../translation';
import type { drill as english } from '../en/drill';

export const drill: Translation<typeof english> = {};
