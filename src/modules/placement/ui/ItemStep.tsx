import { findAnswerLengthError } from '@caplamp/domain/lesson';
import {
  PLACEMENT_ITEM_COUNT,
  type PlacementItem,
  type PlacementState,
} from '@caplamp/domain/placement';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DoubleTapGuard,
  ErrorNotice,
  navigateBack,
  Notice,
  ProgressHeader,
  Row,
  Screen,
  useIsKeyboardVisible,
} from '@/components';
import { useIsOnline } from '@/lib/query';
import { AnswerInput, QuestionPrompt, useAnswerScrollProps } from '@/modules/question';
import { AnswerComposer } from '@/modules/voice';

import { usePlacementSession } from '../data/use-placement-session';

export function ItemStep({ state, item }: { state: PlacementState; item: PlacementItem }) {
  const { t } = useTranslation('placement');
  const session = usePlacementSession(state, item);
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollViewProps = useAnswerScrollProps();
  const [text, setText] = useState('');
  const isSpokenItem = item.type === 'free_text';
  const canSubmit = findAnswerLengthError(item, text) === null;

  function submitText() {
    if (canSubmit) session.submitAnswer(text.trim());
  }

  return (
    <Screen
      scrollViewProps={{ ...scrollViewProps, tabIndex: 0 }}
      header={
        <ProgressHeader
          title={t('title')}
          current={state.responses.length + 1}
          total={PLACEMENT_ITEM_COUNT}
          onClose={navigateBack}
        />
      }
      footer={
        <>
          <ErrorNotice error={session.error} />
          {isSpokenItem ? (
            <AnswerComposer onSubmit={session.submitSpeech} />
          ) : (
            <Button label={t('question.next')} disabled={!canSubmit} onPress={submitText} />
          )}
          {!isKeyboardVisible && (
            <DoubleTapGuard>
              <Row wrap justify="space-evenly">
                <Button
                  variant="text"
                  label={t('question.unknown')}
                  disabled={session.isScoringSpeech}
                  onPress={() => session.submitAnswer('')}
                />
                {item.audioText ? (
                  <Button
                    variant="text"
                    tone="info"
                    label={t('question.inaudible')}
                    onPress={session.swapItem}
                  />
                ) : null}
              </Row>
            </DoubleTapGuard>
          )}
        </>
      }
    >
      <QuestionPrompt question={item} answer={text} />
      {isSpokenItem && isOnline && !isKeyboardVisible && (
        <Notice icon={Mic} message={t('question.speakingTip')} />
      )}
      {!isSpokenItem && (
        <AnswerInput
          question={item}
          seed={state.id}
          value={text}
          onChange={setText}
          onSubmit={submitText}
        />
      )}
    </Screen>
  );
}
