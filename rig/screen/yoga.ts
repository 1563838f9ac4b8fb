// Hands a view's style to Yoga, the layout engine that React Native uses.
import type { Config, Node, Yoga } from 'yoga-layout/load';
import type { View } from './views';

let yoga: Yoga;
let config: Config;

/** Yoga is WebAssembly, so it must be loaded before the first layout. */
export async function prepareYoga(): Promise<void> {
  if (yoga) return;
  yoga = await (await import('yoga-layout/load')).loadYoga();
  config = yoga.Config.create();
  config.setErrata(yoga.ERRATA_ALL);
  config.setPointScaleFactor(3);
}

/** Yoga's constant for a style's value, such as ALIGN_FLEX_START. */
const constant = (kind: string, value: string): number =>
  Reflect.get(yoga, `${kind}_${value.toUpperCase().replace('NOWRAP', 'NO_WRAP').replace(/-/g, '_')}`);

const SETTERS: Record<string, (node: Node, value: any) => void> = {
  width: (node, value) => node.setWidth(value),
  height: (node, value) => node.setHeight(value),
  minWidth: (node, value) => node.setMinWidth(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  aspectRatio: (node, value) => node.setAspectRatio(value),
  flex: (node, value) => node.setFlex(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  flexDirection: (node, value) => node.setFlexDirection(constant('FLEX_DIRECTION', value)),
  flexWrap: (node, value) => node.setFlexWrap(constant('WRAP', value)),
  alignItems: (node, value) => node.setAlignItems(constant('ALIGN', value)),
  alignSelf: (node, value) => node.setAlignSelf(constant('ALIGN', value)),
  alignContent: (node, value) => node.setAlignContent(constant('ALIGN', value)),
  justifyContent: (node, value) => node.setJustifyContent(constant('JUSTIFY', value)),
  position: (node, value) => node.setPositionType(constant('POSITION_TYPE', value)),
  overflow: (node, value) => node.setOverflow(constant('OVERFLOW', value)),
  gap: (node, value) => node.setGap(yoga.GUTTER_ALL, value),
  rowGap: (node, value) => node.setGap(yoga.GUTTER_ROW, value),
  columnGap: (node, value) => node.setGap(yoga.GUTTER_COLUMN, value),
};

for (const side of ['', 'Top', 'Bottom', 'Left', 'Right', 'Start', 'End', 'Horizontal', 'Vertical']) {
  const edge = (): number => constant('EDGE', side || 'all');
  SETTERS[`margin${side}`] = (node, value) => node.setMargin(edge(), value);
  SETTERS[`padding${side}`] = (node, value) => node.setPadding(edge(), value);
  SETTERS[`border${side}Width`] = (node, value) => node.setBorder(edge(), value);
  SETTERS[side.toLowerCase() || 'inset'] = (node, value) => node.setPosition(edge(), value);
}

export function styledNode(style: View['props']): Node {
  const node = yoga.Node.create(config);
  for (const name in style) if (style[name] != null) SETTERS[name]?.(node, style[name]);
  return node;
}

/** Padding and border together. */
export function insetsOf(node: Node): Record<'left' | 'top' | 'right' | 'bottom', number> {
  const [left, top, right, bottom] = [yoga.EDGE_LEFT, yoga.EDGE_TOP, yoga.EDGE_RIGHT, yoga.EDGE_BOTTOM].map(
    (edge) => node.getComputedPadding(edge) + node.getComputedBorder(edge),
  );
  return { left, top, right, bottom };
}
