import { auth } from './auth';
import { common } from './common';
import { drill } from './drill';
import { errors } from './errors';
import { learn } from './learn';
import { lesson } from './lesson';
import { onboarding } from './onboarding';
import { placement } from './placement';
import { profile } from './profile';
import { progress } from './progress';
import { question } from './question';
import { reminders } from './reminders';
import { review } from './review';
import { roleplay } from './roleplay';
import { scorecard } from './scorecard';
import { settings } from './settings';
import { today } from './today';
import { vocabulary } from './vocabulary';
import { voice } from './voice';

export const pt = {
  auth,
  common,
  drill,
  errors,
  learn,
  lesson,
  onboarding,
  placement,
  profile,
  progress,
  question,
  reminders,
  review,
  roleplay,
  scorecard,
  settings,
  today,
  vocabulary,
  voice,
};
