import { FlashList } from '@shopify/flash-list';

// On by default, this would hold the old first row in view when a narrowed list grows again.
const START_AT_TOP = { disabled: true };

/** A long list. Takes the props that FlashList and FlatList share. */
export default function List(listProps) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={START_AT_TOP}
      {...listProps}
    />
  );
}
