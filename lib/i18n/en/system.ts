/** Words that the phone's system shows, in its own language. app.config.ts builds them into the native app. */
export const system = {
  appName: 'Panchang Muhurat',
  locationPrompt: 'Sunrise and every Panchang time depend on where you are. Your location stays on this phone.',
  motionPrompt: 'Panchang Muhurat never reads your motion, and never asks to.',
  widgetName: 'Panchang',
  widgetDescription: 'Today’s tithi, vrat and Rahukaal',
};
