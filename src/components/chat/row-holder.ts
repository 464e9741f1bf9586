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
  /** Scrolls by estimate, so that the row gets drawn. Answers false if the list has no such row. */
  approach: (id: string) => boolean;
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
  /**
   * Our own scrolls that the list has yet to report. A phone reports them late, and Android makes
   * them before it places new rows, so one can show up anywhere without being the user's.
   */
  unreported: number;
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
  let seenAt = 0;
  const isAt = (offset: number): boolean => Math.abs(offset - seenAt) <= ROUNDING;

  function settle(hold: Hold, box: RowBox): void {
    const wanted = offsetFor(box, hold.place, sizes.viewport);
    const furthest = Math.max(sizes.content, box.start + box.height) - sizes.viewport;
    const offset = Math.max(0, Math.min(wanted, furthest));
    // Fingers, wheels and screen readers share no event. A move while the row lay still is theirs.
    const byUser = hold.strayed && offset === hold.offset;
    if (offset !== hold.offset) hold.unreported = isAt(offset) ? 0 : hold.unreported + 1;
    Object.assign(hold, { offset, strayed: false });
    // At its end the list follows new messages instead.
    if (byUser || wanted === 0) held = null;
    if (!byUser) list.scrollTo(offset);
  }

  function align(): void {
    const hold = held;
    if (!hold || sizes.viewport === 0) return;
    if (list.measure(hold.id, (box) => hold === held && settle(hold, box))) return;
    if (!hold.strayed && list.approach(hold.id)) {
      Object.assign(hold, { offset: undefined, unreported: hold.unreported + 1 });
    } else if (hold.offset !== undefined) {
      // The user has left the row behind, or it was erased.
      held = null;
    }
  }

  return {
    hold(id, place) {
      held = { id, place, unreported: 0 };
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
      seenAt = offset;
      if (!held) return true;
      const ours = held.unreported > 0;
      if (ours) held.unreported--;
      if (held.offset === undefined) return false;
      if (isAt(held.offset)) held.unreported = 0;
      else {
        held.strayed ||= !ours;
        align();
      }
      return !held;
    },
  };
}
