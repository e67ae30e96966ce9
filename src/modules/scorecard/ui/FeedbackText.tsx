import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Strong, Text } from '@/components';
import { RADII, SPACING, useAppTheme } from '@/lib/theme';

import type { FeedbackLine, MissedTerm } from '../data/use-feedback-line';
import type { Example } from '../logic/find-examples';

function ExampleText({ text, span }: Example) {
  const { start, end } = span ?? { start: 0, end: 0 };
  return (
    <Text variant="bodyMedium" accessibilityLanguage="en">
      “{text.slice(0, start)}
      <Strong>{text.slice(start, end)}</Strong>
      {text.slice(end)}”
    </Text>
  );
}

function MissedTermBox({ term, meaning, example }: MissedTerm) {
  const { tones } = useAppTheme();
  return (
    <Column gap="xs" style={[styles.box, { backgroundColor: tones.accent.surface }]}>
      <Column>
        <Text variant="titleSmall" color="accent" accessibilityLanguage="en">
          {term}
        </Text>
        {meaning ? (
          <Text variant="bodyMedium" color="muted">
            {meaning}
          </Text>
        ) : null}
      </Column>
      {example && <ExampleText {...example} />}
    </Column>
  );
}

export function FeedbackText(line: FeedbackLine) {
  const { question, comment, quote, correction, modelPhrase, missedTerms } = line;
  const { t } = useTranslation('scorecard');
  const { tones } = useAppTheme();
  // An explanation refers to the answer, so it follows the question and the answer.
  const heading = question ?? comment;
  const explanation = question && comment;

  return (
    <Column flex={1} gap="sm">
      {heading ? <Text>{heading}</Text> : null}
      {quote ? (
        <Column style={[styles.box, styles.quote, { backgroundColor: tones.info.surface }]}>
          <Text variant="bodyMedium" color="info">
            “{quote}”
          </Text>
        </Column>
      ) : null}
      {correction ? (
        <Row gap="sm" align="flex-start">
          <Icon icon={CornerDownRight} color="success" />
          <Text variant="titleSmall">{correction}</Text>
        </Row>
      ) : null}
      {explanation ? (
        <Text variant="bodyMedium" color="muted">
          {explanation}
        </Text>
      ) : null}
      {modelPhrase && (
        <Column gap="xs" style={[styles.box, { backgroundColor: tones.success.surface }]}>
          <Text variant="labelSmall" color="success">
            {t('feedback.modelPhrase')}
          </Text>
          <ExampleText {...modelPhrase} />
        </Column>
      )}
      {missedTerms?.map((missedTerm) => (
        <MissedTermBox key={missedTerm.term} {...missedTerm} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.control },
  quote: { alignSelf: 'flex-start' },
});
