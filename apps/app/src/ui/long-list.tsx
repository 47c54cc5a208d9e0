import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { WhileInFront } from '@/platform/while-in-front';

/** On the web a cell's size arrives on a timer, and FlashList throws if a search has taken that row away meanwhile. */
function Cell({ onLayout, index: _, ...view }: ViewProps & { index: number }) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = undefined;
    };
  });
  return <View {...view} onLayout={(event) => latest.current?.(event)} />;
}

/** Draws only the rows in view. Behind another screen they would have no height, and all of them would fit. */
export function LongList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <WhileInFront>
      <FlashList
        CellRendererComponent={Cell}
        // The phones' default. The web's is twice that, and a keystroke draws every row again.
        drawDistance={250}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        // Left on, it would hide a row added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </WhileInFront>
  );
}
