import { useTranslation } from 'react-i18next';

import { Column, HintBox, Text } from '@/components';
import type { AnswerNode, SafetyRule } from '@/lib/api';
import { useTranslatedField } from '@/lib/i18n';

import { maskPhrase } from '../../logic/mask-phrase';

interface RetryHintProps {
  rule: SafetyRule;
  node: AnswerNode;
  retryNumber: number;
}

/** The violated rule's correction, followed by more of the answer on each later retry. */
export function RetryHint({ rule, node, retryNumber }: RetryHintProps) {
  const { t } = useTranslation('roleplay');
  const translateField = useTranslatedField();

  return (
    <HintBox>
      <Text>{translateField(rule, 'correctionHint')}</Text>
      {retryNumber === 2 && (
        <Column>
          <Text variant="labelMedium" color="warning">
            {t('safety.wholeAnswer')}
          </Text>
          <Text>{translateField(node, 'hint')}</Text>
        </Column>
      )}
      {retryNumber >= 3 && (
        <Column>
          <Text variant="labelMedium" color="warning">
            {t('safety.completePhrase')}
          </Text>
          <Text variant="titleSmall" accessibilityLanguage="en">
            {maskPhrase(node.modelPhrase)}
          </Text>
        </Column>
      )}
    </HintBox>
  );
}
