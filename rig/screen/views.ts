/** A native view as React created it. Its style is flattened into its props. */
export type View = { tag: number; type: string; props: Record<string, any>; handle?: unknown; children: View[] };

export const isText = ({ type }: View): boolean => type === 'RCTText';
export const isModal = ({ type }: View): boolean => type.endsWith('ModalHostView');
export const isScroller = ({ type }: View): boolean => type.endsWith('ScrollView');
export const isTextField = ({ type }: View): boolean => type.includes('TextInput');
export const isSwitch = ({ type }: View): boolean => type.endsWith('Switch');
export const isSvg = ({ type }: View): boolean => type.startsWith('RNSVGSvgView');
export const isInlinePicker = ({ type }: View): boolean => type === 'RNDateTimePicker';

const isHidden = ({ type, props }: View): boolean =>
  props.display === 'none' || (type === 'RNSScreen' && props.activityState === 0);

/** A stack shows only its top screen. */
export function shownChildren({ type, children }: View): View[] {
  const shown = children.filter((child) => !isHidden(child));
  return type === 'RNSScreenStack' ? shown.slice(-1) : shown;
}

export const viewsIn = (view: View): View[] => [view, ...shownChildren(view).flatMap(viewsIn)];

/** Icons are text too, in Unicode's private area. */
const ICONS = /[\ue000-\uf8ff]/g;

const wordsOf = (view: View): string =>
  view.type === 'RCTRawText' ? view.props.text : view.children.map(wordsOf).join('');

/** One string for each Text that is shown. */
export const textsIn = (view: View): string[] =>
  viewsIn(view)
    .filter(isText)
    .map((text) => wordsOf(text).replace(ICONS, ''))
    .filter(Boolean);

/** What a screen reader calls a view. */
export const nameOf = (view: View): string => view.props.accessibilityLabel ?? textsIn(view).join(' ');

export function roleOf(view: View): string | undefined {
  if (isSwitch(view)) return 'switch';
  return isTextField(view) ? 'textbox' : (view.props.role ?? view.props.accessibilityRole);
}

export const isDisabled = ({ props }: View): boolean =>
  props.accessibilityState?.disabled === true || props.disabled === true || props.enabled === false;

export function isOn(view: View): boolean {
  const { on, value, accessibilityState: state } = view.props;
  return Boolean(isSwitch(view) ? (on ?? value) : state?.checked || state?.selected);
}
