import { parsePattern, selectLines } from '../pattern/parse-pattern';
import type { SafetyRule } from '../types';

export function isWordingRule({ detector, pattern }: SafetyRule): boolean {
  return detector !== 'ai_check' && selectLines(parsePattern(pattern), 'wording').length > 0;
}
