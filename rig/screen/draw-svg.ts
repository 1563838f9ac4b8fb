// Turns the native views of react-native-svg back into SVG.
import type { OS } from '../bundles';
import type { Box } from './layout';
import { cssColor, element } from './markup';
import type { View } from './views';

const GEOMETRY = 'x y width height rx ry x1 y1 x2 y2 cx cy r d opacity'.split(' ');
const ELEMENTS: Record<string, string> = { Group: 'g', ClipPath: 'clipPath' };

type Brush = { payload?: number; brushRef?: string } | null;

const paintOf = (brush: Brush): string => (brush?.brushRef ? `url(#${brush.brushRef})` : cssColor(brush?.payload));
const matrixOf = (matrix?: number[]): string | undefined => (matrix ? `matrix(${matrix.join(' ')})` : undefined);

function shape({ type, props, children }: View, os: OS): string {
  const kind = type.replace('RNSVG', '');
  const isSet = (name: string): boolean => props.propList?.includes(name);
  const attributes = {
    ...Object.fromEntries(GEOMETRY.map((name) => [name, props[name]])),
    id: props.name,
    fill: isSet('fill') ? paintOf(props.fill) : undefined,
    stroke: isSet('stroke') ? paintOf(props.stroke) : undefined,
    'stroke-width': isSet('strokeWidth') ? props.strokeWidth : undefined,
    'stroke-dasharray': props.strokeDasharray?.join(' '),
    'clip-path': props.clipPath && `url(#${props.clipPath})`,
    transform: matrixOf(props.matrix),
    // iOS ignores a pattern's transform.
    ...(kind === 'Pattern' && {
      patternUnits: props.patternUnits ? 'userSpaceOnUse' : 'objectBoundingBox',
      patternTransform: os === 'ios' ? undefined : matrixOf(props.patternTransform),
    }),
  };
  return element(ELEMENTS[kind] ?? kind.toLowerCase(), attributes, children.map((child) => shape(child, os)).join(''));
}

export function drawSvg({ view, x, y, width, height }: Box, os: OS): string {
  const { minX, minY, vbWidth, vbHeight, align } = view.props;
  const viewBox = vbWidth ? [minX, minY, vbWidth, vbHeight].join(' ') : undefined;
  return element(
    'svg',
    { x, y, width, height, viewBox, preserveAspectRatio: align },
    view.children.map((child) => shape(child, os)).join(''),
  );
}
