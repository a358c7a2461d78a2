import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type { Read } from '@/store/useRead';
import { gutter, usePalette } from '@/theme';
import { Button } from './Button';
import { Frame, type FrameProps } from './Frame';
import { Column } from './Layout';
import { LongList, type Listed } from './LongList';
import { isReady, Loaded, Skeleton, StaleBanner } from './ReadStates';

interface Props extends FrameProps {
  /** What the screen shows, the essential one first. They give it its loading, error and offline states. */
  reads?: Read[];
}

function useScrolling(reads: Read[]) {
  const [pulled, setPulled] = useState(false);
  const [scrolled, setScrolled] = useState(false);
  const { muted, page } = usePalette();
  function pull() {
    setPulled(true);
    void Promise.all(reads.map((read) => read.refresh())).then(() => setPulled(false));
  }
  return {
    scrolled,
    // On a see-through scroller, Chromium gives each card a layer of its own.
    style: [styles.scroller, { backgroundColor: page }],
    contentContainerStyle: styles.content,
    scrollEventThrottle: 100,
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => setScrolled(event.nativeEvent.contentOffset.y > 4),
    keyboardShouldPersistTaps: 'handled' as const,
    // A browser has nothing to pull, but needs a tab stop to scroll by keyboard.
    ...(Platform.OS === 'web'
      ? { tabIndex: 0 as const }
      : reads.length > 0 && {
          refreshControl: <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={muted} />,
        }),
  };
}

export function Screen({ reads = [], footer, children, ...frame }: Props) {
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  const { scrolled, ...scrolling } = useScrolling(reads);
  return (
    <Frame {...frame} scrolled={scrolled} footer={isReady(reads) && footer}>
      <ScrollView ref={scroller} {...scrolling}>
        <Column>
          <StaleBanner reads={reads} />
          <Loaded reads={reads}>{children}</Loaded>
        </Column>
      </ScrollView>
    </Frame>
  );
}

interface ListProps<Item> extends Props {
  list: Read<{ items: Item[]; next: string | null }>;
  row(item: Item, previous: Item | undefined): ReactElement;
  gap?: number;
  empty: ReactNode;
  /** Follows the last page. */
  after?: ReactNode;
}

/** A screen that ends in a paged list. Its children go above. */
export function ListScreen<Item extends Listed>(props: ListProps<Item>) {
  const { list, row, gap = 10, empty, after, reads = [list], children, ...frame } = props;
  const { scrolled, ...scrolling } = useScrolling(reads);
  const page = isReady(reads) ? list.data : undefined;
  const items = page?.items ?? [];
  const loadMore = () => void list.loadMore();
  const more = list.failure ? (
    <Button look="outline" label="Load more" onPress={loadMore} />
  ) : (
    <Skeleton rows={1} label="Loading more" />
  );

  return (
    <Frame {...frame} scrolled={scrolled}>
      <LongList
        {...scrolling}
        {...{ items, row, gap }}
        listKey={list.key}
        onEndNear={loadMore}
        header={
          <Column>
            <StaleBanner reads={reads} />
            {children}
          </Column>
        }
        footer={
          <Column style={styles.apart}>
            {items.length === 0 && <Loaded reads={isReady(reads) ? [list] : reads}>{empty}</Loaded>}
            {page && (page.next ? more : after)}
          </Column>
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  scroller: { outlineOffset: -2 },
  content: { paddingHorizontal: gutter, paddingTop: 4, paddingBottom: 24 },
  apart: { marginTop: 12 },
});
