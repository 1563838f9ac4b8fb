// Everything about a phone that outlives the app's process. A scenario sets it, changes it and reads it.
import type { OS } from '../bundles';

/** "undetermined" becomes "granted" at the prompt. "turned-off" is the switch in the system's settings. */
export type NotificationPermission = 'granted' | 'undetermined' | 'will-refuse' | 'denied' | 'turned-off';

export type ScheduledNotification = {
  identifier: string;
  content: { title: string; body: string; data: { route?: string }; interruptionLevel?: string };
  trigger: { timestamp: number };
};

export type WidgetSize = { width: number; height: number };
export type WidgetTree = { type: string; props: Record<string, any>; children?: WidgetTree[] };
export type DrawnWidget = { light: WidgetTree; dark: WidgetTree };

export type Device = {
  os: OS;
  /** In dp. */
  width: number;
  height: number;
  insets: { top: number; bottom: number; left: number; right: number };
  fontScale: number;
  colorScheme: 'light' | 'dark';
  language: string;

  storage: Map<string, string>;
  storageFault: 'cannot-read' | 'cannot-write' | null;
  /** The text of each file in the cache folder, by its URI. */
  files: Map<string, string>;
  /** What the file picker hands over. With null, the user backs out of it. */
  fileToPick: string | null;

  permission: NotificationPermission;
  isChannelBlocked: boolean;
  scheduled: Map<string, ScheduledNotification>;
  delivered: ScheduledNotification[];

  position: { lat: number; lon: number } | 'denied' | 'unavailable' | 'no-fix';
  /** The reply to any request. Nothing leaves the process. */
  network: { status: number; body: string } | 'offline' | 'no-reply';
  requests: string[];

  /** The widget on the home screen, with what was last drawn on it. */
  widget: (WidgetSize & { drawn?: DrawnWidget }) | null;
};

export const newDevice = (os: OS): Device => ({
  os,
  width: 360,
  height: 780,
  insets: os === 'ios' ? { top: 47, bottom: 34, left: 0, right: 0 } : { top: 32, bottom: 24, left: 0, right: 0 },
  fontScale: 1,
  colorScheme: 'light',
  language: 'en',
  storage: new Map(),
  storageFault: null,
  files: new Map(),
  fileToPick: null,
  permission: 'granted',
  isChannelBlocked: false,
  scheduled: new Map(),
  delivered: [],
  position: 'denied',
  network: 'offline',
  requests: [],
  widget: null,
});
