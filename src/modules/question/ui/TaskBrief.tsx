import type { UiLanguage } from '@caplamp/domain/common';

import { Card, Text } from '@/components';

/** Does not match a sentence with a quotation, which can continue after the full stop. */
const FIRST_SENTENCE_PATTERN = /^[^“"]*?[.?!](?=\s|$)/;
/** A longer first sentence describes the situation instead of naming the task. */
const MAX_HEADING_LENGTH = 70;

/** A free-text prompt: its first sentence as the heading, and its facts on a card. */
export function TaskBrief({ prompt, language }: { prompt: string; language: UiLanguage }) {
  const firstSentence = FIRST_SENTENCE_PATTERN.exec(prompt)?.[0] ?? '';
  const heading = firstSentence.length <= MAX_HEADING_LENGTH ? firstSentence : '';
  const details = prompt.slice(heading.length).trim();

  return (
    <>
      {heading ? (
        <Text role="heading" variant="titleLarge" accessibilityLanguage={language}>
          {heading}
        </Text>
      ) : null}
      {details ? (
        <Card>
          <Text accessibilityLanguage={language}>{details}</Text>
        </Card>
      ) : null}
    </>
  );
}
