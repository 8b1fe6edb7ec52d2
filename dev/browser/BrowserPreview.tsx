import { colorScheme } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useIsDarkTheme } from '@/theme/colors';

// On a phone: Text, but not TextInput, swaps left and right in RTL; a paragraph takes its direction
// from its first letter outside an isolate; an input has no outline and grows with its lines; a
// switch keeps its thumb color.
const PHONE_BEHAVIOR_CSS = `
  html[dir=rtl] .text-left { text-align: right; }
  div[dir=auto] { unicode-bidi: plaintext; }
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  div:has(+ input[role=switch]) { background-color: white !important; }`;

// html2canvas measures the text baseline with an image, which Tailwind's reset makes a block.
const LABEL_CAPTURE_CSS = 'body > div > img { display: inline; }';

// BottomSheetTextInput calls currentlyFocusedInput on blur, which react-native-web lacks.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField as never;

/** Makes a browser lay the app out as a phone does. */
export function BrowserPreview({ children }: { children: ReactNode }): ReactNode {
  const isDarkTheme = useIsDarkTheme();

  // In a browser, colorScheme.set('system') removes the dark class even if the system is dark.
  useEffect(() => {
    const root = document.documentElement;
    const syncDarkClass = (): boolean =>
      root.classList.toggle('dark', colorScheme.get() === 'dark');
    const observer = new MutationObserver(syncDarkClass);
    observer.observe(root, { attributeFilter: ['class'] });
    syncDarkClass();
    return () => observer.disconnect();
  }, [isDarkTheme]);

  return (
    <View
      style={{ flex: 1, maxWidth: 480, marginHorizontal: 'auto', overflow: 'hidden' }}
      {...{ dir: document.dir }}
    >
      <style>{PHONE_BEHAVIOR_CSS + LABEL_CAPTURE_CSS}</style>
      {children}
    </View>
  );
}
