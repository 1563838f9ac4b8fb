// React and React Native warn only in a development bundle. The `open` fixture fails a test on any warning.
import { DEVELOPMENT_EXPORT } from '@/rig';
import { SCREENS, USUAL_TIME } from '../support/screens';
import { sees, test } from './phone';

for (const [name, state] of Object.entries(SCREENS)) {
  test(`${name} logs no warning`, async ({ open }) => {
    sees(await open(state.route, state.at ?? USUAL_TIME, { ...state, exportFolder: DEVELOPMENT_EXPORT }), state.shows);
  });
}
