// Lays out what the widget's task drew, as Android's LinearLayout and TextView would.
import type { WidgetSize, WidgetTree } from '../native/device';
import { layOut, type Scene } from './layout';
import { fontNamed } from './text';
import type { View } from './views';

/** The library writes a colour as #AARRGGBB or #RRGGBB. */
const colorOf = (hex?: string): number | undefined =>
  hex === undefined ? undefined : parseInt(hex.slice(1).padStart(8, 'f'), 16);

const lengthOf = (length?: number | string): number | string | undefined =>
  length === 'match_parent' ? '100%' : length === 'wrap_content' ? undefined : length;

/** A TextView pads its first and last line out to the font's tallest and deepest glyphs. */
function fontPadding({ fontFamily, fontSize }: WidgetTree['props']): object {
  const { bbox, ascent, descent, unitsPerEm } = fontNamed(fontFamily);
  const scale = fontSize / unitsPerEm;
  return { paddingTop: (bbox.maxY - ascent) * scale, paddingBottom: (descent - bbox.minY) * scale };
}

function viewOf({ type, props, children = [] }: WidgetTree): View {
  const sides = (name: string): object =>
    Object.fromEntries(
      ['Top', 'Bottom', 'Left', 'Right'].map((side) => [name + side, props[name]?.[side.toLowerCase()]]),
    );
  const style = {
    ...sides('margin'),
    ...sides('padding'),
    width: lengthOf(props.width),
    height: lengthOf(props.height),
    flexGrow: props.weight,
    backgroundColor: colorOf(props.backgroundColor),
    borderRadius: props.borderRadius?.topLeft,
  };
  if (type !== 'TextWidget') {
    const flexDirection = props.orientation === 'HORIZONTAL' ? 'row' : 'column';
    return { tag: 0, type, props: { ...style, flexDirection }, children: children.map(viewOf) };
  }
  const { text, fontSize, fontFamily, maxLines, color } = props;
  return {
    tag: 0,
    type: 'RCTText',
    props: { ...style, ...fontPadding(props), fontSize, fontFamily, numberOfLines: maxLines, color: colorOf(color) },
    children: [{ tag: 0, type: 'RCTRawText', props: { text }, children: [] }],
  };
}

export const widgetScene = (tree: WidgetTree, { width, height }: WidgetSize): Scene =>
  layOut([viewOf(tree)], { os: 'android', width, height, fontScale: 1 });
