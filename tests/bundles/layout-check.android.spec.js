// The layout check is trusted to find faults, so each kind is shown to it here.
import { expect, test } from '@playwright/test';
import { FONTS } from '@/lib/theme/tokens';
import { layoutFaults } from '@/rig';
import { layOut } from '@/rig/screen/layout';
import { prepareYoga } from '@/rig/screen/yoga';

const view = (props, ...children) => ({ type: 'RCTView', props, children });
const scroller = (...children) => ({
  ...view({ flex: 1, overflow: 'scroll' }, view({}, ...children)),
  type: 'RCTScrollView',
});
const text = (words, props) => ({
  type: 'RCTText',
  props: { fontSize: 16, fontFamily: FONTS.regular, ...props },
  children: [{ type: 'RCTRawText', props: { text: words }, children: [] }],
});

const CASES = {
  'text that wraps': [view({ width: 150 }, text('Best to wait')), []],
  'a word wider than its box': [view({ width: 60 }, text('Rahukaal')), ['split: Rahukaal, in Rahukaal']],
  'a limit on lines': [view({ width: 90 }, text('Best to wait', { numberOfLines: 1 })), ['cut: Best to wait']],
  'a fixed height': [view({ height: 20, overflow: 'hidden' }, text('Labh', { flexShrink: 0 })), ['cut: Labh']],
  'a row that leaves the screen': [view({ flexDirection: 'row' }, view({ width: 300 }), text('Labh')), ['cut: Labh']],
  'text below a screen that cannot scroll': [view({}, view({ height: 700 }), text('Labh')), ['cut: Labh']],
  'the same where it can': [scroller(view({ height: 700 }), text('Labh')), []],
  'text over text': [view({}, text('Labh'), text('Rog', { position: 'absolute' })), ['overlaps: Rog, Labh']],
  'a small target': [view({ role: 'button', accessibilityLabel: 'Close', width: 30, height: 44 }), ['small: Close']],
};

test.beforeAll(prepareYoga);

for (const [name, [root, faults]] of Object.entries(CASES)) {
  test(name, () => {
    expect(layoutFaults(layOut([root], { os: 'android', width: 320, height: 640, fontScale: 2 }))).toEqual(faults);
  });
}
