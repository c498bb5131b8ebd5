import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

// Changing the link renders the whole navigator, so it waits until well after the results.
const LINK_DELAY_MS = 600;

/** The text in the search field. It follows the link's `q`, and is written back to it. */
export function useSearchText() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const linked = String(useRoute().params?.q ?? '');
  const [text, setText] = useState(linked);
  const [link, setLink] = useState({ seen: linked, written: null });

  if (linked !== link.seen) {
    setLink({ seen: linked, written: null });
    // Our own write may come back after more has been typed.
    if (linked !== link.written) setText(linked);
  }

  useEffect(() => {
    if (text === linked || !isFocused) return undefined;
    const timer = setTimeout(() => {
      setLink({ seen: linked, written: text });
      navigation.setParams({ q: text || undefined });
    }, LINK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, isFocused, text, linked]);

  return [text, setText];
}
