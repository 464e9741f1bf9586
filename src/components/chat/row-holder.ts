/** Room between a held row and the edge of the screen. */
const MARGIN = 48;
/** A list stops on a whole pixel. */
const ROUNDING = 2;

type Place = 'top' | 'middle' | 'bottom';

/** The list is inverted: every position counts upwards from its newest end. */
interface RowBox {
  start: number;
  height: number;
}

interface ListSizes {
  content: number;
  viewport: number;
}

interface HeldList {
  /** Answers false if the row is not drawn, and otherwise reports its box, maybe later. */
  measure: (id: string, report: (box: RowBox) => void) => boolean;
  /** Scrolls by estimate, so that the row gets drawn. */
  approach: (id: string) => void;
  scrollTo: (offset: number) => void;
}

export interface RowHolder {
  hold: (id: string, place: Place) => void;
  release: () => void;
  /** Goes to the last row drawn, when the held one lies beyond any estimate. */
  drawFurther: () => void;
  noteDrawn: (id: string) => void;
  noteResize: (sizes: Partial<ListSizes>) => void;
  /** Answers whether the user is in control of the list. */
  noteScroll: (offset: number) => boolean;
}

interface Hold {
  id: string;
  place: Place;
  /** Where the list was last sent, and whether it has been seen elsewhere since. */
  offset?: number;
  strayed?: boolean;
}

function offsetFor({ start, height }: RowBox, place: Place, viewport: number): number {
  if (place === 'bottom') return Math.max(0, start - MARGIN);
  const atTopEdge = start + height - viewport;
  if (atTopEdge + MARGIN <= 0) return 0;
  // A row taller than the screen shows its beginning.
  return atTopEdge + Math.max(MARGIN, place === 'middle' ? (viewport - height) / 2 : 0);
}

/**
 * Keeps a row in view until the user scrolls. One scroll is not enough, since a virtual list knows
 * only the rows that it has drawn, and each one that it draws or resizes later moves the others.
 */
export function createRowHolder(list: HeldList): RowHolder {
  const sizes: ListSizes = { content: 0, viewport: 0 };
  let held: Hold | null = null;

  function settle(hold: Hold, box: RowBox): void {
    const wanted = offsetFor(box, hold.place, sizes.viewport);
    const furthest = Math.max(sizes.content, box.start + box.height) - sizes.viewport;
    const offset = Math.max(0, Math.min(wanted, furthest));
    // Fingers, wheels and screen readers share no event. A move while the row lay still is theirs.
    const byUser = hold.strayed && offset === hold.offset;
    Object.assign(hold, { offset, strayed: false });
    // At its end the list follows new messages instead.
    if (byUser || wanted === 0) held = null;
    if (!byUser) list.scrollTo(offset);
  }

  function align(): void {
    const hold = held;
    if (!hold || sizes.viewport === 0) return;
    if (list.measure(hold.id, (box) => hold === held && settle(hold, box))) return;
    if (hold.strayed) held = null;
    else {
      hold.offset = undefined;
      list.approach(hold.id);
    }
  }

  return {
    hold(id, place) {
      held = { id, place };
      align();
    },
    release() {
      held = null;
    },
    drawFurther: () => list.scrollTo(sizes.content),
    noteDrawn(id) {
      if (id === held?.id) align();
    },
    noteResize(changed) {
      Object.assign(sizes, changed);
      align();
    },
    noteScroll(offset) {
      if (held?.offset !== undefined && Math.abs(offset - held.offset) > ROUNDING) {
        held.strayed = true;
        align();
      }
      return !held;
    },
  };
}
