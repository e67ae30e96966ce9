import { useCallback, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { useIsKeyboardVisible } from '@/components';

/** Keeps the answer field, the last child of the scroll view, above the open keyboard. */
export function useAnswerScrollProps() {
  const ref = useRef<ScrollView>(null);
  const isKeyboardVisible = useIsKeyboardVisible();

  const scrollToAnswer = useCallback(() => {
    if (isKeyboardVisible) ref.current?.scrollToEnd();
  }, [isKeyboardVisible]);

  // The keyboard event and the resize of the scroll view can arrive in either order.
  useEffect(scrollToAnswer, [scrollToAnswer]);
  return { ref, onLayout: scrollToAnswer };
}
