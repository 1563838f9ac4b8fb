// Finds text that is cut, split or covered, and targets that are too small for a thumb.
import { ancestorsOf, type Box, boxesIn, type Rect, type Scene } from './layout';
import { heightOf } from './text';
import { isScroller, isText, nameOf, roleOf, textsIn } from './views';

const SLACK = 1;
const SMALLEST_TARGET = 44;
const TARGET_ROLES = ['button', 'tab', 'radio', 'checkbox', 'link'];

type Writing = { box: Box; label: string; lines: Rect[]; scroller?: Box };

const isTarget = ({ view }: Box): boolean => TARGET_ROLES.includes(roleOf(view) ?? '');
const scrollsSideways = ({ view }: Box): boolean => isScroller(view) && view.props.flexDirection === 'row';

const leavesSideways = (inner: Rect, outer: Rect): boolean =>
  inner.x < outer.x - SLACK || inner.x + inner.width > outer.x + outer.width + SLACK;
const leavesUpOrDown = (inner: Rect, outer: Rect): boolean =>
  inner.y < outer.y - SLACK || inner.y + inner.height > outer.y + outer.height + SLACK;

const cross = (a: Rect, b: Rect): boolean =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 2 * SLACK &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 2 * SLACK;

/** A line's leading is empty, so each rectangle is only as tall as the font's size. */
function writingOf(box: Box): Writing[] {
  if (!box.text || !isText(box.view)) return [];
  const { room, lines } = box.text;
  const shareOfSlack = { center: 0.5, right: 1 }[box.view.props.textAlign as string] ?? 0;
  const rects = lines.map(({ width, height, words: [{ word }] }, position) => {
    const size = word.scale * word.font.unitsPerEm;
    const y = room.y + heightOf(lines.slice(0, position)) + (height - size) / 2;
    return { x: room.x + (room.width - width) * shareOfSlack, y, width, height: size };
  });
  const scroller = ancestorsOf(box).find(({ view }) => isScroller(view));
  return [{ box, label: textsIn(box.view)[0] ?? 'an icon', lines: rects, scroller }];
}

/** Text must stay inside its button, inside whatever clips it, and on the screen, unless scrolling brings it back. */
function isCut({ box, lines }: Writing): boolean {
  let [scrollsAcross, scrollsDown] = [false, false];
  return ancestorsOf(box).some((holder) => {
    if (isScroller(holder.view)) {
      if (scrollsSideways(holder)) scrollsAcross = true;
      else scrollsDown = true;
    }
    const isEdge = !holder.parent || isTarget(holder) || (holder.view.props.overflow ?? 'visible') !== 'visible';
    const leaves = (line: Rect): boolean =>
      (!scrollsAcross && leavesSideways(line, holder)) || (!scrollsDown && leavesUpOrDown(line, holder));
    return isEdge && lines.some(leaves);
  });
}

function textFaults(writing: Writing, earlier: Writing[]): string[] {
  const { box, label, lines, scroller } = writing;
  const { room, lines: shaped } = box.text!;
  const words = shaped.flatMap((line) => line.words.map(({ word }) => word));
  // Content scrolls under bars and toasts, so only text that scrolls together can collide.
  const covered = earlier.find(
    (other) => other.scroller === scroller && other.lines.some((a) => lines.some((b) => cross(a, b))),
  );
  return [
    ...words.filter(({ width }) => width > room.width + SLACK).map(({ text }) => `split: ${text.trim()}, in ${label}`),
    ...(heightOf(shaped) > room.height + SLACK || isCut(writing) ? [`cut: ${label}`] : []),
    ...(covered ? [`overlaps: ${label}, ${covered.label}`] : []),
  ];
}

function isTooSmall({ width, height, view }: Box): boolean {
  const slop = typeof view.props.hitSlop === 'number' ? 2 * view.props.hitSlop : 0;
  return Math.min(width, height) + slop < SMALLEST_TARGET - SLACK / 2;
}

export function layoutFaults({ layers }: Scene): string[] {
  const boxes = boxesIn(layers[layers.length - 1]);
  const writings = boxes.flatMap(writingOf);
  return [
    ...writings.flatMap((writing, position) => textFaults(writing, writings.slice(0, position))),
    ...boxes.filter((box) => isTarget(box) && isTooSmall(box)).map(({ view }) => `small: ${nameOf(view)}`),
  ];
}
