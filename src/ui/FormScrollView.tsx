import { useRef, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { useKeyboardTop } from '../hooks/useKeyboardTop';

/** Room for the hint or error below a field. */
const FIELD_BOTTOM_MARGIN = 32;

type FormScrollViewProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>;

/** Keeps the focused input in view when the keyboard shrinks the viewport, which iOS does not do. */
export function FormScrollView(props: FormScrollViewProps) {
  const isKeyboardOpen = useKeyboardTop() !== null;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  function scrollToFocusedInput(): void {
    if (!isKeyboardOpen || !contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottomAlignedOffset = top + height + FIELD_BOTTOM_MARGIN - viewport.current.height;
      const requiredOffset = Math.min(bottomAlignedOffset, top);
      if (requiredOffset > viewport.current.offset) {
        scrollRef.current?.scrollTo({ y: requiredOffset });
      }
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={(event) => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        viewport.current.height = event.nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
    />
  );
}
