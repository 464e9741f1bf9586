import { createRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { createRowHolder, type RowHolder } from './row-holder';
import type { TimelineRow } from './timeline-rows';

/** A public method of ScrollView that its TypeScript types leave out. */
interface WithContent {
  getInnerViewRef: () => View | null;
}

export interface ListHandle extends RowHolder {
  listRef: RefObject<FlatList<TimelineRow>>;
  /** Takes a row's view when it is drawn, and null when it no longer is. */
  noteRow: (id: string, view: View | null) => void;
  scrollTo: (offset: number) => void;
}

/** Ties a row holder to the list on screen. */
export function createListHandle(): ListHandle {
  const listRef = createRef<FlatList<TimelineRow>>();
  const views = new Map<string, View>();
  const scrollTo = (offset: number): void =>
    listRef.current?.scrollToOffset({ offset, animated: false });

  const holder = createRowHolder({
    scrollTo,
    // The list's own record of where a row lies can be an estimate, or out of date.
    measure(id, report) {
      const view = views.get(id);
      const scrollView = listRef.current?.getNativeScrollRef() as WithContent | null | undefined;
      const content = scrollView?.getInnerViewRef();
      if (!view || !content) return false;
      view.measureLayout(content, (_x, start, _width, height) => report({ start, height }));
      return true;
    },
    approach(id) {
      const list = listRef.current;
      const index = Array.from(list?.props.data ?? []).findIndex((row) => row._id === id);
      if (index >= 0) list?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
      return index >= 0;
    },
  });

  return {
    ...holder,
    listRef: listRef as ListHandle['listRef'],
    scrollTo,
    noteRow(id, view) {
      if (!view) return void views.delete(id);
      views.set(id, view);
      holder.noteDrawn(id);
    },
  };
}
