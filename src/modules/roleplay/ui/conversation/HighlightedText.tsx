import type { TextSpan } from '@caplamp/domain/text';

import { Strong } from '@/components';
import { useAppTheme } from '@/lib/theme';

/** Marks the offending words of `text`. It is nested in a `Text`. */
export function HighlightedText({ text, span }: { text: string; span: TextSpan | null }) {
  const { danger } = useAppTheme().tones;
  if (!span) return text;

  return (
    <>
      {text.slice(0, span.start)}
      <Strong
        style={{
          color: danger.text,
          backgroundColor: danger.tint,
          textDecorationLine: 'underline',
        }}
      >
        {text.slice(span.start, span.end)}
      </Strong>
      {text.slice(span.end)}
    </>
  );
}
