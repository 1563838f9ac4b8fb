// Gives each shown view its place on the screen.
import type { Node } from 'yoga-layout/load';
import type { Device } from '../native/device';
import { heightOf, type Line, linesOf, type Word, wordsOf } from './text';
import { isInlinePicker, isModal, isSvg, isSwitch, isText, isTextField, shownChildren, type View } from './views';
import { insetsOf, styledNode } from './yoga';

export type Point = { x: number; y: number };
export type Rect = Point & { width: number; height: number };

/** Its own rectangle is on the screen, after scrolling. `frame` is within its parent, as `onLayout` reports it. */
export type Box = Rect & {
  view: View;
  frame: Rect;
  parent: Box | null;
  children: Box[];
  /** The lines of a Text or a text field, and the room that they have. */
  text?: { lines: Line[]; room: Rect };
};

export type Display = Pick<Device, 'os' | 'width' | 'height' | 'fontScale'>;

/** The first layer is the app's window, and each open modal adds one above it. */
export type Scene = Display & { layers: Box[] };

type Built = { view: View; node: Node; words?: Word[]; children: Built[] };

export const boxesIn = (box: Box): Box[] => [box, ...box.children.flatMap(boxesIn)];
export const ancestorsOf = ({ parent }: Box): Box[] => (parent ? [parent, ...ancestorsOf(parent)] : []);

/** Native controls bring a size of their own. */
function ownSizeOf(view: View): object {
  if (isSwitch(view)) return { width: 51, height: 31 };
  return isInlinePicker(view) ? { width: 280, height: 216 } : {};
}

function fieldWords(view: View, fontScale: number): Word[] {
  const { text, placeholder, color, placeholderTextColor } = view.props;
  const props = { ...view.props, text: text || placeholder || ' ', color: text ? color : placeholderTextColor };
  return wordsOf({ ...view, type: 'RCTRawText', props }, fontScale);
}

const wraps = (view: View): boolean => isText(view) || view.props.multiline;

function build(view: View, fontScale: number, modals: View[]): Built {
  const node = styledNode({ ...ownSizeOf(view), ...view.props });
  if (isText(view) || isTextField(view)) {
    const words = isText(view) ? wordsOf(view, fontScale) : fieldWords(view, fontScale);
    node.setMeasureFunc((room, isBounded) => {
      const lines = linesOf(words, isBounded && wraps(view) ? room : Infinity);
      const width = lines.length > 1 ? room : Math.ceil(lines[0]?.width ?? 0);
      return {
        width: isBounded ? Math.min(width, room) : width,
        height: heightOf(lines.slice(0, view.props.numberOfLines || undefined)),
      };
    });
    return { view, node, words, children: [] };
  }
  const shown = isSvg(view) ? [] : shownChildren(view);
  modals.push(...shown.filter(isModal));
  const children = shown.filter((child) => !isModal(child)).map((child) => build(child, fontScale, modals));
  children.forEach((child, position) => node.insertChild(child.node, position));
  return { view, node, children };
}

function place({ view, node, words, children }: Built, parent: Box | null, offsets: Map<number, Point>): Box {
  const { left, top, width, height } = node.getComputedLayout();
  const scrolled = (parent && offsets.get(parent.view.tag)) ?? { x: 0, y: 0 };
  // A scroll view whose content has shrunk comes back to its end.
  const x = (parent?.x ?? 0) + left - Math.max(0, Math.min(scrolled.x, width - (parent?.width ?? 0)));
  const y = (parent?.y ?? 0) + top - Math.max(0, Math.min(scrolled.y, height - (parent?.height ?? 0)));
  const box: Box = { view, parent, x, y, width, height, frame: { x: left, y: top, width, height }, children: [] };
  box.children = children.map((child) => place(child, box, offsets));
  if (words) {
    const inset = insetsOf(node);
    const room = {
      x: x + inset.left,
      y: y + inset.top,
      width: width - inset.left - inset.right,
      height: height - inset.top - inset.bottom,
    };
    // Yoga has rounded the width to a pixel, which must not cost a line.
    box.text = { room, lines: linesOf(words, wraps(view) ? room.width + 0.5 : Infinity) };
  }
  return box;
}

export function layOut(roots: View[], display: Display, offsets = new Map<number, Point>()): Scene {
  const { os, width, height, fontScale } = display;
  const windows: View[] = [{ tag: 0, type: 'Window', props: {}, children: roots }];
  const layers: Box[] = [];
  // Building a window adds its modals to this list.
  for (const window of windows) {
    const built = build({ ...window, props: { width, height } }, fontScale, windows);
    built.node.calculateLayout(width, height);
    layers.push(place({ ...built, view: window }, null, offsets));
    built.node.freeRecursive();
  }
  return { os, width, height, fontScale, layers };
}

const holds = (box: Rect, { x, y }: Point, slop = 0): boolean =>
  x >= box.x - slop && x < box.x + box.width + slop && y >= box.y - slop && y < box.y + box.height + slop;

/** The view that a finger at this point touches. */
export function boxAt(box: Box, point: Point): Box | undefined {
  const { pointerEvents, hitSlop } = box.view.props;
  if (pointerEvents === 'none' || !holds(box, point, typeof hitSlop === 'number' ? hitSlop : 0)) return undefined;
  for (const child of pointerEvents === 'box-only' ? [] : [...box.children].reverse()) {
    const touched = boxAt(child, point);
    if (touched) return touched;
  }
  return pointerEvents === 'box-none' ? undefined : box;
}
