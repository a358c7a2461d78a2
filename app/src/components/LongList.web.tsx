import { useScrollToTop } from '@react-navigation/native';
import {
  memo,
  startTransition,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type RefObject,
} from 'react';
import { ScrollView } from 'react-native';
import type { Listed, LongListProps } from './LongList';

// In a browser, FlatList renders every row near the view again at each step of a scroll. This renders a row once, a
// little before it is needed, and leaves the browser to pass over the stretches that are far from the view.

const rowsAtFirst = 10;
const rowsInStretch = 20;
/** Enough to scroll through while the next page comes. */
const rowsInHand = 8;

export function LongList<Item extends Listed>(props: LongListProps<Item>) {
  const { listKey, items, row, gap, header, footer, onEndNear, ...scrolling } = props;
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  return (
    <ScrollView ref={scroller} {...scrolling}>
      {header}
      <RowsSoFar key={listKey} {...{ items, row, gap, footer, onEndNear, scroller }} />
    </ScrollView>
  );
}

type Rows = Pick<LongListProps<Listed>, 'items' | 'row' | 'gap'>;
type Ending = Pick<LongListProps<Listed>, 'footer' | 'onEndNear'> & { scroller: RefObject<ScrollView | null> };

function RowsSoFar({ footer, onEndNear, scroller, ...rows }: Rows & Ending) {
  const { length } = rows.items;
  const [wanted, setWanted] = useState(rowsAtFirst);
  const count = Math.min(wanted, length);
  const end = useRef<HTMLDivElement>(null);

  const watchEnd = useEffectEvent((sighting?: IntersectionObserverEntry) => {
    if (!sighting?.isIntersecting) return;
    if (length > 0 && count + rowsInHand >= length) onEndNear();
    // One row fits in a frame, but a reader who has caught up needs a screenful.
    const more = sighting.boundingClientRect.top < innerHeight ? rowsAtFirst : 1;
    if (count < length) startTransition(() => setWanted(count + more));
  });
  useEffect(() => {
    const reach = { root: scroller.current?.getScrollableNode(), rootMargin: '200%' };
    const watcher = new IntersectionObserver((sightings) => watchEnd(sightings.at(-1)), reach);
    if (end.current) watcher.observe(end.current);
    return () => watcher.disconnect();
  }, [count, length, scroller]);

  const starts = Array.from({ length: Math.ceil(count / rowsInStretch) }, (_, index) => index * rowsInStretch);
  return (
    <>
      {starts.map((from) => (
        <Stretch key={from} {...rows} from={from} until={Math.min(count, from + rowsInStretch)} />
      ))}
      <div ref={end} />
      {count === length && footer}
    </>
  );
}

const Stretch = memo(function Stretch({ items, from, until, ...drawing }: Rows & { from: number; until: number }) {
  return (
    <div style={until - from === rowsInStretch ? skippable : measured}>
      {items.slice(from, until).map((item, index) => (
        <Entry key={item.id} item={item} previous={items[from + index - 1]} {...drawing} />
      ))}
    </div>
  );
});

const Entry = memo(function Entry({
  item,
  previous,
  row,
  gap,
}: Omit<Rows, 'items'> & { item: Listed; previous?: Listed }) {
  return <div style={{ paddingTop: gap, display: 'flex', flexDirection: 'column' }}>{row(item, previous)}</div>;
});

const measured: CSSProperties = { containIntrinsicHeight: 'auto 1600px' };
const skippable: CSSProperties = { ...measured, contentVisibility: 'auto', overflowClipMargin: '4px' };
