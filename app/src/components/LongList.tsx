import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { FlatList, View, type ScrollViewProps } from 'react-native';

export interface Listed {
  id: string;
}

export interface LongListProps<Item> extends ScrollViewProps {
  /** Changes when the items are those of another list. */
  listKey: string | null;
  items: Item[];
  row(item: Item, previous: Item | undefined): ReactElement;
  gap: number;
  header: ReactElement;
  footer: ReactElement;
  onEndNear(): void;
}

/** Draws only the rows near the view. */
export function LongList<Item extends Listed>(props: LongListProps<Item>) {
  const { listKey: _, items, row, gap, header, footer, onEndNear, ...scrolling } = props;
  const scroller = useRef<FlatList<Item>>(null);
  useScrollToTop(scroller);
  return (
    <FlatList
      ref={scroller}
      {...scrolling}
      data={items}
      renderItem={({ item, index }) => <View style={{ paddingTop: gap }}>{row(item, items[index - 1])}</View>}
      windowSize={7}
      onEndReached={onEndNear}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
