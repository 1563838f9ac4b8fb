// A phone as a scenario uses it: launch the app, touch it, read its screen, and let time pass.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { bundleOf, DEVELOPMENT_EXPORT, type OS, RELEASE_EXPORT } from './bundles';
import { AppProcess } from './native/app-process';
import { Clock } from './native/clock';
import { type Device, type DrawnWidget, newDevice, type ScheduledNotification, type WidgetSize } from './native/device';
import { type Cost, Meter } from './native/meter';
import { deliverDue, responseTo } from './native/notifications';
import { WIDGET } from './native/react-native-modules';
import type { LaunchCause, NativeCall, NativeSide } from './native/registry';
import type { Renderer } from './native/renderer';
import { ancestorsOf, type Box, boxAt, boxesIn, layOut, type Point, type Scene } from './screen/layout';
import * as views from './screen/views';
import { prepareYoga } from './screen/yoga';

/** A string must match the whole name. */
export type Name = string | RegExp;
export type Control = { name: string; isOn: boolean; isDisabled: boolean };

/** Long enough for a sheet to open, and for a new screen to take taps. */
const SETTLING_TIME = 1000;
const TOUCH_TIME = 60;
const KEYBOARD_HEIGHT = 300;

const matches = (name: Name, text: string): boolean => (typeof name === 'string' ? name === text : name.test(text));
const centreOf = ({ x, y, width, height }: Box): Point => ({ x: x + width / 2, y: y + height / 2 });

export class Phone {
  readonly device: Device;
  /** Calls to native methods that have no other effect here, such as `scrollTo`, `share` and `openSettings`. */
  readonly calls: NativeCall[] = [];
  /** Every exception, error and warning that the app has reported. */
  readonly problems: string[] = [];
  private readonly native: NativeSide;
  private process: AppProcess | null = null;

  constructor(
    os: OS,
    now: number,
    changes: Partial<Device> = {},
    private readonly exportFolder = RELEASE_EXPORT,
  ) {
    this.device = { ...newDevice(os), ...changes };
    this.native = {
      device: this.device,
      clock: new Clock(now),
      meter: new Meter(),
      cause: {},
      isDevelopment: exportFolder === DEVELOPMENT_EXPORT,
      calls: this.calls,
      problems: this.problems,
    };
  }

  get now(): number {
    return this.native.clock.now;
  }

  private get app(): AppProcess {
    if (!this.process) throw new Error('The app is not running.');
    return this.process;
  }

  private get renderer(): Renderer {
    return this.app.renderer;
  }

  // The app's life

  private async startProcess(cause: LaunchCause): Promise<AppProcess> {
    await prepareYoga();
    this.quit();
    this.native.cause = cause;
    this.process = new AppProcess(bundleOf(this.exportFolder, this.device.os), this.native);
    this.renderer.onBlur = () => this.setFocus(null);
    return this.process;
  }

  /** Starts the app from cold. */
  async launch(cause: LaunchCause = {}): Promise<void> {
    (await this.startProcess(cause)).showScreens();
    await this.wait(2 * SETTLING_TIME);
  }

  quit(): void {
    this.process = null;
    this.native.clock.cancelAll();
  }

  /** Leaves the app, and comes back to it at `instant`. Its timers sleep meanwhile. */
  async returnToApp(instant = this.now): Promise<void> {
    this.app.emit('appStateDidChange', { app_state: 'background' });
    await this.wait(0);
    this.native.clock.now = instant;
    deliverDue(this.device, instant);
    this.app.emit('appStateDidChange', { app_state: 'active' });
    await this.wait();
  }

  async openLink(link: string): Promise<void> {
    if (!this.process) return this.launch({ link });
    this.app.emit('url', { url: link });
    await this.wait();
  }

  async tapNotification(notification: ScheduledNotification): Promise<void> {
    if (!this.process) return this.launch({ notification });
    this.app.expoModules.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', responseTo(notification));
    await this.wait();
  }

  /** Starts the app's process with no screens, as Android does for a widget. */
  async startInBackground(): Promise<void> {
    await this.startProcess({});
  }

  /** Runs the widget's task, in a process of its own unless the app is running. */
  async updateWidget({ width, height }: WidgetSize): Promise<DrawnWidget | undefined> {
    const wasRunning = this.process !== null;
    this.device.widget = { width, height };
    if (!wasRunning) await this.startInBackground();
    this.app.startTask('RNWidgetBackgroundTask', { ...WIDGET, width, height, widgetAction: 'WIDGET_UPDATE' });
    await this.wait();
    if (!wasRunning) this.quit();
    return this.device.widget.drawn;
  }

  async wait(milliseconds = SETTLING_TIME): Promise<void> {
    const { clock } = this.native;
    const end = clock.now + milliseconds;
    do await nextTurn();
    while (this.process?.renderer.reportLayout() || clock.runNext(end));
    clock.now = end;
    deliverDue(this.device, end);
  }

  costOf(action: () => Promise<unknown>): Promise<Cost> {
    return this.native.meter.costOf(action);
  }

  // Reading the screen. While a sheet is open, only the sheet is read.

  get scene(): Scene {
    return this.renderer.scene;
  }

  /** The scene on a screen so tall that nothing needs scrolling. */
  get wholePage(): Scene {
    const hidden = boxesIn(this.topLayer)
      .filter(({ view }) => views.isScroller(view))
      .map(({ children, height }) => children[0].height - height);
    // A sheet takes only part of any added height.
    const extra = Math.ceil(Math.max(0, ...hidden) * (this.scene.layers.length > 1 ? 1.15 : 1));
    return layOut(this.renderer.roots, { ...this.device, height: this.device.height + extra });
  }

  private get topLayer(): Box {
    const { layers } = this.scene;
    return layers[layers.length - 1];
  }

  private get textBoxes(): Box[] {
    return boxesIn(this.topLayer).filter(({ view }) => views.isText(view));
  }

  texts(): string[] {
    return this.textBoxes.flatMap(({ view }) => views.textsIn(view));
  }

  /** The texts that can be read without scrolling. */
  textsInView(): string[] {
    const tabBar = boxesIn(this.topLayer).find(({ view }) => views.roleOf(view) === 'navigation');
    const isInView = (box: Box): boolean => {
      const { y } = centreOf(box);
      if (tabBar && y > tabBar.y && !ancestorsOf(box).includes(tabBar)) return false;
      const windows = ancestorsOf(box).filter(({ view, parent }) => views.isScroller(view) || !parent);
      return windows.every((window) => y >= window.y && y <= window.y + window.height);
    };
    return this.textBoxes.filter(isInView).flatMap(({ view }) => views.textsIn(view));
  }

  private boxesOf(role: string, name: Name): Box[] {
    const isWanted = ({ view }: Box): boolean => views.roleOf(view) === role && matches(name, views.nameOf(view));
    return this.native.meter.aside(() => boxesIn(this.topLayer).filter(isWanted));
  }

  controls(role: string, name: Name = /^/): Control[] {
    return this.boxesOf(role, name).map(({ view }) => ({
      name: views.nameOf(view),
      isOn: views.isOn(view),
      isDisabled: views.isDisabled(view),
    }));
  }

  /** A stored document's data, such as "settings". */
  stored(name: string): any {
    return JSON.parse(this.device.storage.get(`panchang/${name}`) ?? '{}').data;
  }

  // Touching it

  /** Finds a control, and scrolls to it if need be. It fails if a finger could not use it. */
  private async reach(role: string, name: Name, nth: number): Promise<Box> {
    const find = (): Box => {
      const box = this.boxesOf(role, name)[nth];
      if (box) return box;
      const others = this.controls(role).map((control) => control.name);
      throw new Error(`No ${role} is named ${name}. There are: ${others.join(' | ')}`);
    };
    const isTouchable = (box: Box): boolean => {
      const touched = boxAt(this.topLayer, centreOf(box));
      return touched !== undefined && [touched, ...ancestorsOf(touched)].includes(box);
    };
    const scrollersOf = (box: Box): Box[] => ancestorsOf(box).filter(({ view }) => views.isScroller(view));

    for (let level = 0; !isTouchable(find()) && level < scrollersOf(find()).length; level += 1) {
      const scroller = scrollersOf(find())[level];
      const [target, middle, content] = [centreOf(find()), centreOf(scroller), scroller.children[0]];
      const x = scroller.x - content.x + target.x - middle.x;
      this.renderer.scrollTo(scroller, { x, y: scroller.y - content.y + target.y - middle.y });
      await this.wait(0);
    }
    const box = find();
    if (views.isDisabled(box.view)) throw new Error(`The ${role} ${name} is disabled.`);
    if (!isTouchable(box)) throw new Error(`The ${role} ${name} is covered, off the screen, or ignoring taps.`);
    return box;
  }

  private async touch(point: Point): Promise<void> {
    const box = boxAt(this.topLayer, point);
    if (!box) return;
    const finger = {
      identifier: 0,
      target: box.view.tag,
      timestamp: this.now,
      pageX: point.x,
      pageY: point.y,
      locationX: point.x - box.x,
      locationY: point.y - box.y,
    };
    this.renderer.send(box.view, 'topTouchStart', { ...finger, touches: [finger], changedTouches: [finger] });
    await this.wait(TOUCH_TIME);
    this.renderer.send(box.view, 'topTouchEnd', { ...finger, touches: [], changedTouches: [finger] });
  }

  async press(role: string, name: Name, nth = 0): Promise<void> {
    const box = await this.reach(role, name, nth);
    if (views.isSwitch(box.view)) this.renderer.send(box.view, 'topChange', { value: !views.isOn(box.view) });
    else await this.touch(centreOf(box));
    await this.wait();
  }

  /** The second tap lands on whatever is under the finger by then. */
  async doubleTap(role: string, name: Name): Promise<void> {
    const point = centreOf(await this.reach(role, name, 0));
    await this.touch(point);
    await this.wait(2 * TOUCH_TIME);
    await this.touch(point);
    await this.wait();
  }

  private setFocus(field: views.View | null): void {
    const { renderer, device } = this;
    if (renderer.focused) renderer.send(renderer.focused, 'topBlur');
    if (field) renderer.send(field, 'topFocus');
    renderer.focused = field;
    const height = field ? KEYBOARD_HEIGHT : 0;
    const endCoordinates = { screenX: 0, screenY: device.height - height, width: device.width, height };
    for (const stage of device.os === 'ios' ? ['Will', 'Did'] : ['Did']) {
      this.app.emit(`keyboard${stage}${field ? 'Show' : 'Hide'}`, { endCoordinates, duration: 0, easing: 'keyboard' });
    }
  }

  /** Replaces a field's text, a letter at a time, and leaves the keyboard open. */
  async type(name: Name, text: string): Promise<void> {
    const { view } = await this.reach('textbox', name, 0);
    if (this.renderer.focused?.tag !== view.tag) this.setFocus(view);
    let eventCount = view.props.mostRecentEventCount ?? 0;
    for (let length = text ? 1 : 0; length <= text.length; length += 1) {
      this.renderer.send(view, 'topChange', { text: text.slice(0, length), eventCount: ++eventCount });
      await this.wait(TOUCH_TIME);
    }
    await this.wait();
  }

  /** Scrolls the page, or the open sheet, to this many dp from its top. */
  async scrollTo(y: number): Promise<void> {
    const scroller = boxesIn(this.topLayer).find(({ view }) => views.isScroller(view));
    if (!scroller) throw new Error('Nothing on this screen scrolls.');
    this.renderer.scrollTo(scroller, { x: 0, y });
    await this.wait();
  }

  /** Opens the date or time picker behind a button, chooses an instant, and closes it. */
  async pick(button: Name, instant: number): Promise<void> {
    await this.press('button', button);
    const inline = boxesIn(this.topLayer).find(({ view }) => views.isInlinePicker(view));
    if (inline) this.renderer.send(inline.view, 'topChange', { timestamp: instant, utcOffset: 0 });
    else if (this.native.answerDialog) this.native.answerDialog(instant);
    else throw new Error(`The button ${button} opened no picker.`);
    this.native.answerDialog = undefined;
    await this.wait();
    if (inline) await this.press('button', this.controls('button').pop()?.name ?? '');
  }

  /** Android's Back. It says whether the app is still in front. */
  async back(): Promise<boolean> {
    const before = this.calls.length;
    const { view } = this.topLayer;
    if (views.isModal(view)) this.renderer.send(view, 'topRequestClose');
    else this.app.emit('hardwareBackPress');
    await this.wait();
    return !this.calls.slice(before).some(({ method }) => method === 'invokeDefaultBackPressHandler');
  }
}
