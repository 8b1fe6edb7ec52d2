import { createContext, useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFooter } from '../layout/ScreenFooter';

// Room below the caret for the rest of the field, and its error or suggestions.
const FIELD_CLEARANCE = 72;

/** Scrolls to a field that is not a text input, and so does not scroll into view by focus. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

/** Scrolling fields and a footer, both of which stay above the keyboard. */
export function FormBody({
  footer,
  children,
}: {
  footer: ReactNode;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const scrollToField = useCallback((field: View) => {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }, []);

  return (
    <ScrollToFieldContext value={scrollToField}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} className="gap-3 px-4 pb-4">
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </ScrollToFieldContext>
  );
}
