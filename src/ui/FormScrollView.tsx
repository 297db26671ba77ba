import { useRef, type RefObject } from 'react';
import { ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';
import { useKeyboardTop } from '../hooks/useKeyboardTop';

/** Space for the hint or error below a field. */
const FIELD_BOTTOM_MARGIN = 32;

export interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle'
> {
  /** A descendant that is scrolled into view on the first layout. */
  initialViewRef?: RefObject<View | null>;
}

/** Keeps the focused input in view when the keyboard shrinks the viewport, which iOS does not do. */
export function FormScrollView({
  initialViewRef,
  contentContainerStyle,
  children,
}: FormScrollViewProps) {
  const isKeyboardOpen = useKeyboardTop() !== null;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  function scrollToInitialView(): void {
    if (!contentRef.current) return;
    initialViewRef?.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      if (top + height <= viewport.current.height) return;
      const centeredOffset = top - (viewport.current.height - height) / 2;
      scrollRef.current?.scrollTo({ y: centeredOffset, animated: false });
    });
  }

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
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={(event) => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        const isFirstLayout = viewport.current.height === 0;
        viewport.current.height = event.nativeEvent.layout.height;
        if (isFirstLayout) scrollToInitialView();
        scrollToFocusedInput();
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
