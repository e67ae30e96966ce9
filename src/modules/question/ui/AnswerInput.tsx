import {
  findAnswerLengthError,
  getMaxAnswerLength,
  shuffleOptions,
  type Question,
} from '@caplamp/domain/lesson';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, OptionRow, TextField } from '@/components';

interface AnswerInputProps {
  question: Question;
  /** Fixes the order of the options. */
  seed: string;
  value: string;
  error?: string | null;
  /** Marks the correct option and locks the choice. */
  isGraded?: boolean;
  onChange: (value: string) => void;
  /** The keyboard's return key in a gap. */
  onSubmit: () => void;
}

function OptionList({ question, seed, value, isGraded, onChange }: AnswerInputProps) {
  const { t } = useTranslation('question');

  function getResult(option: string) {
    if (option === question.answerKey) return 'correct';
    return option === value ? 'wrong' : undefined;
  }

  return (
    <Column role="radiogroup" aria-label={t('instructions.choice')} gap="sm">
      {shuffleOptions(question, seed).map((option) => (
        <OptionRow
          key={option}
          label={option}
          selected={option === value}
          selectionTone="info"
          result={isGraded ? getResult(option) : undefined}
          disabled={isGraded}
          onPress={() => onChange(option)}
        />
      ))}
    </Column>
  );
}

function AnswerField({ question, value, error, onChange, onSubmit }: AnswerInputProps) {
  const { t } = useTranslation(['question', 'errors']);
  const isTooLong = findAnswerLengthError(question, value) === 'too_long';
  const fieldProps = {
    label: t('answerLabel'),
    value,
    error: isTooLong
      ? t('errors:textLength.too_long', { maxLength: getMaxAnswerLength(question) })
      : error,
    // A Spanish or Portuguese keyboard would rewrite English words.
    autoCorrect: false,
    spellCheck: false,
    onChangeText: onChange,
  };

  if (question.type === 'gap') {
    return (
      <TextField
        {...fieldProps}
        placeholder={t('gapPlaceholder')}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    );
  }

  const wordCount = value.match(/\S+/g)?.length ?? 0;
  return (
    <TextField
      {...fieldProps}
      multiline
      placeholder={t('freeTextPlaceholder')}
      hint={t('wordCount', { count: wordCount })}
      style={styles.freeText}
    />
  );
}

export function AnswerInput(props: AnswerInputProps) {
  if (props.question.options) return <OptionList {...props} />;
  return props.isGraded ? null : <AnswerField {...props} />;
}

const styles = StyleSheet.create({
  freeText: { minHeight: 160 },
});
