import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { View, type ViewInstance, type ViewProps } from 'react-native';
import './List.css';
import { column } from './Page';

export type ListHandle<Item> = FlashListRef<Item>;

type Props<Item> = Omit<FlashListProps<Item>, 'data' | 'keyExtractor' | 'CellRendererComponent'> & {
  ref?: Ref<ListHandle<Item>>;
  /** Never a deferred value: FlashList changes itself while it renders, so no render of it may be dropped. */
  data: readonly Item[];
};

const RowCount = createContext<RefObject<number>>({ current: 0 });

/** A row reports its size a moment late. FlashList throws if the list has grown shorter than that row since. */
function Row({
  index,
  onLayout,
  ...view
}: ViewProps & { index: number; ref?: Ref<ViewInstance> }): ReactElement {
  const count = use(RowCount);
  return <View {...view} onLayout={(event) => index < count.current && onLayout?.(event)} />;
}

const idOf = ({ id }: { id: string }): string => id;

/** How far beyond the screen rows are drawn. It is FlashList's default on phones, and half that in browsers. */
const DRAW_DISTANCE = 250;

/** By default FlashList holds the rows still, and pushes the header away, when a row is added at the top. */
const FOLLOW_TOP = { disabled: true };

/** Every long list: a centred column that draws only the rows near the screen, and is safe to shorten. */
export function List<Item extends { id: string }>({ data, ...props }: Props<Item>): ReactElement {
  const count = useRef(data.length);
  useLayoutEffect(() => void (count.current = data.length), [data.length]);
  return (
    <RowCount value={count}>
      <FlashList
        testID="list"
        contentContainerStyle={column}
        keyboardShouldPersistTaps="handled"
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={FOLLOW_TOP}
        {...props}
        data={data}
        keyExtractor={idOf}
        CellRendererComponent={Row}
        // A spare row keeps its old index, and throws once the list ends before it. Rows are still reused.
        maxItemsInRecyclePool={0}
      />
    </RowCount>
  );
}
