import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Fits the hint or error under an input. */
const SUPPORTING_TEXT_HEIGHT = 56;

/**
 * Returns the scroll view props that reveal the focused input when the keyboard shrinks the
 * viewport. `KeyboardAvoidingView` resizes its content but does not scroll it.
 */
export function useFocusedInputScroll(
  scrollViewRef: RefObject<ScrollView | null>,
): ScrollViewProps {
  const viewportRef = useRef({ offset: 0, height: Infinity });

  const revealFocusedInput = useCallback(() => {
    const nativeScrollView = Keyboard.isVisible() && scrollViewRef.current?.getNativeScrollRef();
    if (!nativeScrollView) return;

    // `top` excludes the scroll offset. An input outside the scroll view gets no callback.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      nativeScrollView,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const offset = Math.min(top, top + height + SUPPORTING_TEXT_HEIGHT - viewport.height);
        if (offset > viewport.offset) scrollViewRef.current?.scrollTo({ y: offset });
      },
    );
  }, [scrollViewRef]);

  // The viewport shrinks before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
      revealFocusedInput();
    },
  };
}
