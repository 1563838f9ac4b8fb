// `npm run widget-preview` draws the picture that Android's widget picker shows, from the widget's own code.
import { drawScenes } from './screen/draw';
import { widgetScene } from './screen/widget';
import { phoneAt } from './setup';

const FILE = 'assets/brand/widget-preview.png';
const SIZE = { width: 300, height: 140 };

async function main(): Promise<void> {
  const drawn = await phoneAt('android', '2027-10-29 09:00').updateWidget(SIZE);
  if (!drawn) throw new Error('The widget drew nothing.');
  await drawScenes(FILE, [widgetScene(drawn.light, SIZE)]);
}

void main();
