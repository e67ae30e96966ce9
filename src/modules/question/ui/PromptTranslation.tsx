import { getTranslatedPrompt, type Question } from '@caplamp/domain/lesson';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Translations } from '@/components';

import { TranslateAction } from './TranslateAction';

/** The translation opens below its action, so that the action does not move when pressed. */
export function PromptTranslation({ question }: { question: Question }) {
  const { t } = useTranslation('question');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <TranslateAction
        label={t('translate')}
        isActive={isVisible}
        onPress={() => setIsVisible(!isVisible)}
      />
      {isVisible && (
        <Translations getText={(language) => getTranslatedPrompt(question, language)} />
      )}
    </>
  );
}
