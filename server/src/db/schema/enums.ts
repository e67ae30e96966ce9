import { LEVELS, UI_LANGUAGES, WORK_SETTINGS } from '@caplamp/domain/common';
import { pgEnum } from 'drizzle-orm/pg-core';

export const levelEnum = pgEnum('level', LEVELS);
export const workSettingEnum = pgEnum('work_setting', WORK_SETTINGS);
export const uiLanguageEnum = pgEnum('ui_language', UI_LANGUAGES);
