import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

const SCREENFUL = 8;

type Props<Item> = Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> &
  Pick<FlatListProps<Item>, 'data' | 'keyExtractor' | 'renderItem'>;

/** A sheet for a list that is too long to draw on its page. It draws only the rows that are near the screen. */
export function ListSheet<Item>({ title, isOpen, onClose, ...list }: Props<Item>): ReactElement {
  return (
    <Sheet isTall title={title} isOpen={isOpen} onClose={onClose}>
      <FlatList {...list} initialNumToRender={SCREENFUL} windowSize={3} />
    </Sheet>
  );
}
