// The native half of React Native's renderer. It keeps the tree of views, lays it out, and sends events to it.
import { type Box, boxesIn, layOut, type Scene } from '../screen/layout';
import type { View } from '../screen/views';
import type { NativeSide } from './registry';

type Dispatch = (handle: unknown, event: string, payload: object) => void;
type Measured = (...numbers: number[]) => void;

const copy = (view: View, children: View[], props?: object): View => ({
  ...view,
  children,
  props: props ? { ...view.props, ...props } : view.props,
});

export class Renderer {
  roots: View[] = [];
  /** The text field that has the keyboard. */
  focused: View | null = null;
  onBlur = (): void => {};

  private dispatch: Dispatch = () => {};
  private laidOut: Scene | null = null;
  private hasUnreportedLayout = false;
  private readonly reportedFrames = new Map<number, string>();
  private readonly scrollOffsets = new Map<number, { x: number; y: number }>();

  constructor(private readonly native: NativeSide) {}

  get scene(): Scene {
    const { meter, device } = this.native;
    return (this.laidOut ??= meter.aside(() => layOut(this.roots, device, this.scrollOffsets)));
  }

  private boxesWhere(isWanted: (box: Box) => boolean): Box[] {
    return this.native.meter.aside(() => this.scene.layers.flatMap(boxesIn).filter(isWanted));
  }

  send(view: View, event: string, payload: object = {}): void {
    this.dispatch(view.handle, event, { target: view.tag, ...payload });
  }

  /** Sends `onLayout` to each view whose frame has changed, and says whether there was one. */
  reportLayout(): boolean {
    if (!this.hasUnreportedLayout) return false;
    this.hasUnreportedLayout = false;
    const { insets, width, height } = this.native.device;
    const moved = this.boxesWhere(({ view, frame }) => {
      const isListening = view.props.onLayout || view.type === 'RNCSafeAreaProvider';
      return isListening && this.reportedFrames.get(view.tag) !== JSON.stringify(frame);
    });
    for (const { view, frame } of moved) {
      this.reportedFrames.set(view.tag, JSON.stringify(frame));
      if (view.props.onLayout) this.send(view, 'topLayout', { layout: frame });
      else this.send(view, 'topInsetsChange', { insets, frame: { x: 0, y: 0, width, height } });
    }
    return moved.length > 0;
  }

  scrollTo({ view, frame, children }: Box, wanted: { x: number; y: number }): void {
    const contentSize = children[0].frame;
    const within = (offset: number, room: number): number => Math.max(0, Math.min(offset, room));
    const contentOffset = {
      x: within(wanted.x, contentSize.width - frame.width),
      y: within(wanted.y, contentSize.height - frame.height),
    };
    this.scrollOffsets.set(view.tag, contentOffset);
    this.laidOut = null;
    const event = { contentOffset, contentSize, layoutMeasurement: frame, zoomScale: 1 };
    this.native.clock.after(0, () => this.send(view, 'topScroll', event));
  }

  private boxOf({ tag }: View): Box | undefined {
    return this.boxesWhere(({ view }) => view.tag === tag)[0];
  }

  private command(view: View, method: string, args: any[]): void {
    this.native.calls.push({ module: view.type, method, args });
    if (method === 'blur' && view.tag === this.focused?.tag) this.onBlur();
    if (method !== 'scrollTo' && method !== 'scrollToEnd') return;
    const box = this.boxOf(view);
    const [x, y] = method === 'scrollTo' ? args : [Infinity, Infinity];
    if (box) this.scrollTo(box, { x, y });
    // A hidden screen is not laid out, and it keeps the offset for when it is shown again.
    else if (method === 'scrollTo') this.scrollOffsets.set(view.tag, { x, y });
  }

  /** How a ref is measured. A view that is not on screen gives no answer. */
  readonly measuring = {
    measure: (view: View, reply: Measured): void => {
      const box = this.boxOf(view);
      if (box) reply(box.frame.x, box.frame.y, box.width, box.height, box.x, box.y);
    },
    measureInWindow: (view: View, reply: Measured): void => {
      const box = this.boxOf(view);
      if (box) reply(box.x, box.y, box.width, box.height);
    },
    measureLayout: (view: View, ancestor: View, fail: () => void, reply: Measured): void => {
      const [box, origin] = [this.boxOf(view), this.boxOf(ancestor)];
      if (box && origin) reply(box.x - origin.x, box.y - origin.y, box.width, box.height);
      else fail();
    },
    getBoundingClientRect: (view: View): number[] => {
      const { x = 0, y = 0, width = 0, height = 0 } = this.boxOf(view) ?? {};
      return [x, y, width, height];
    },
  };

  /** The value of `globalThis.nativeFabricUIManager`. */
  readonly uiManager = {
    ...this.measuring,
    createNode: (tag: number, type: string, _rootTag: number, props: object | null, handle: unknown): View => {
      this.native.meter.viewsCreated += 1;
      return { tag, type, props: props ?? {}, handle, children: [] };
    },
    cloneNodeWithNewProps: (view: View, props: object) => copy(view, [...view.children], props),
    cloneNodeWithNewChildren: (view: View) => copy(view, []),
    cloneNodeWithNewChildrenAndProps: (view: View, props: object) => copy(view, [], props),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: (): View[] => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot: (_rootTag: number, roots: View[]): void => {
      this.roots = roots;
      this.laidOut = null;
      this.hasUnreportedLayout = true;
    },
    registerEventHandler: (dispatch: Dispatch) => (this.dispatch = dispatch),
    dispatchCommand: this.command.bind(this),
    setIsJSResponder: (): void => {},
    sendAccessibilityEvent: (): void => {},
    findShadowNodeByTag_DEPRECATED: () => null,
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => 0,
  };
}
