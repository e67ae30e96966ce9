import { getTranslatedPrompt, type Question } from '@caplamp/domain/lesson';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUiLanguage } from '@/lib/i18n';

import { TaskBrief } from './TaskBrief';
import { TranslateAction } from './TranslateAction';

/** A task in the interface language. Its English has the vocabulary that the answer needs. */
export function TranslatedTaskBrief({ question }: { question: Question }) {
  const { t } = useTranslation('question');
  const uiLanguage = useUiLanguage();
  const [isEnglish, setIsEnglish] = useState(false);
  const language = isEnglish ? 'en' : uiLanguage;

  return (
    <>
      <TaskBrief prompt={getTranslatedPrompt(question, language)} language={language} />
      <TranslateAction
        label={t(isEnglish ? 'translate' : 'showEnglish')}
        onPress={() => setIsEnglish(!isEnglish)}
      />
    </>
  );
}
