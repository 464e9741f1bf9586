import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRowHolder } from './row-holder';

const VIEWPORT = 700;
/** The height of a row that has left the list. */
const ERASED = 0;
const sum = (values) => values.reduce((total, value) => total + value, 0);

/**
 * A virtual list that draws ten rows at a time and, like a real one, reports everything late.
 * A phone measures at once, and its scroll event tells where the list was, not where it is.
 */
function openList(heights: number[], onPhone = false) {
  let [offset, drawn] = [0, Math.min(10, heights.length)];
  const late = [];
  const sizes = () => ({ content: sum(heights.slice(0, drawn)), viewport: VIEWPORT });
  const startOf = (index) => sum(heights.slice(0, index));
  const resized = () => late.push(() => holder.noteResize(sizes()));

  function scrollTo(wanted) {
    const reached = Math.max(0, Math.min(wanted, sizes().content - VIEWPORT));
    if (reached === offset) return;
    offset = reached;
    late.push(() => holder.noteScroll(onPhone ? reached : offset));
  }

  function drawMore() {
    if (drawn === heights.length) return;
    const from = drawn;
    drawn = Math.min(drawn + 10, heights.length);
    for (let index = from; index < drawn; index++) holder.noteDrawn(String(index));
    resized();
  }

  const holder = createRowHolder({
    scrollTo,
    measure(id, report) {
      if (Number(id) >= drawn || heights[id] === ERASED) return false;
      const answer = () => report({ start: startOf(id), height: heights[id] });
      if (onPhone) answer();
      else late.push(answer);
      return true;
    },
    approach(id) {
      if (heights[id] === ERASED) return false;
      scrollTo(Infinity);
      late.push(drawMore);
      return true;
    },
  });
  resized();

  return {
    holder,
    late,
    scrollTo,
    drawMore,
    offset: () => offset,
    /** How far below the top of the screen a row begins. */
    topOf: (index) => offset + VIEWPORT - startOf(index) - heights[index],
    resize(index, height) {
      heights[index] = height;
      resized();
    },
    deliver(count = Infinity) {
      while (late.length > 0 && count-- > 0) late.shift()();
    },
  };
}

const rows = (count) => Array(count).fill(100);

test('the beginning of a held row ends on screen, whatever is drawn or resized meanwhile', () => {
  const height = fc.oneof(fc.integer({ min: 40, max: 120 }), fc.integer({ min: 40, max: 2000 }));
  const step = fc.tuple(fc.constantFrom('resize', 'drawMore'), fc.nat(), height, fc.nat(4));
  fc.assert(
    fc.property(
      fc.array(height, { minLength: 1, maxLength: 80, size: 'max' }),
      fc.nat(),
      fc.constantFrom('top', 'middle'),
      fc.array(step),
      (heights, pick, place, steps) => {
        // The newest row fills the screen, so no other can be seen from the end.
        const list = openList([VIEWPORT, ...heights]);
        const target = 1 + (pick % heights.length);
        list.holder.hold(String(target), place);
        for (const [action, row, newHeight, events] of steps) {
          list.deliver(events);
          list[action](1 + (row % heights.length), newHeight);
        }
        list.deliver();
        expect(list.topOf(target)).toBeGreaterThanOrEqual(0);
        expect(list.topOf(target)).toBeLessThan(VIEWPORT / 2);
      },
    ),
    { numRuns: 300 },
  );
});

test.each([
  ['top', 48],
  ['middle', 300],
  ['bottom', 552],
] as const)('a row held at the %s begins %i points down the screen', (place, top) => {
  const list = openList(rows(60));
  list.holder.hold('31', place);
  list.deliver();
  expect(list.topOf(31)).toBe(top);
});

test.each([false, true])('a list that still draws yields to the user (phone: %s)', (onPhone) => {
  const list = openList(rows(60), onPhone);
  list.holder.hold('31', 'middle');
  list.deliver();
  list.scrollTo(1000);
  list.drawMore();
  list.deliver();
  expect(list.offset()).toBe(1000);
});

test('a phone’s late report of an earlier scroll is not taken for the user’s', () => {
  const list = openList(rows(10), true);
  list.deliver();
  list.holder.hold('7', 'top');
  list.resize(0, 200);
  // The layout is known before the first scroll has been reported.
  list.late.reverse();
  list.deliver();
  list.resize(1, 900);
  list.deliver();
  expect(list.topOf(7)).toBe(48);
});

test('a scroll that Android made before it had placed the new rows is made again', () => {
  const list = openList(rows(60), true);
  for (let page = 1; page < 6; page++) list.drawMore();
  list.deliver();
  list.holder.hold('20', 'bottom');
  // To keep the old rows in place it then adds the height of the new, and reports only the sum.
  list.late.pop();
  list.scrollTo(list.offset() + 2000);
  list.deliver();
  expect(list.topOf(20)).toBe(552);
});

test('a row that is erased while it is held gives the list back to the user', () => {
  const list = openList(rows(60));
  list.holder.hold('31', 'top');
  list.deliver();
  list.resize(31, ERASED);
  list.deliver();
  expect(list.holder.noteScroll(0)).toBe(true);
});

test('a row that shows from the end is not held, so the list can follow new messages', () => {
  const list = openList(rows(60));
  list.holder.hold('4', 'top');
  list.deliver();
  list.resize(0, 900);
  list.deliver();
  expect(list.offset()).toBe(0);
});

test('a measurement that comes after the release moves nothing', () => {
  const list = openList(rows(60));
  list.deliver();
  list.holder.hold('9', 'middle');
  list.holder.release();
  list.deliver();
  expect(list.offset()).toBe(0);
});
