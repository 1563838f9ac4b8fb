import { openApp, reopenApp, sees } from '@/tests/support/phone';
import { runWidgetTask, textsOf } from '@/tests/support/widget';

test('10. Widget tap', async () => {
  await openApp('/', '2027-01-07 14:00');
  const { light } = await runWidgetTask('large');
  const shared = ['Amavasya', 'until 1:54 AM, 8 Jan'];
  const sun = ['7:15 AM', '5:40 PM'];
  expect(textsOf(light)).toEqual(expect.arrayContaining([...shared, `Sunrise ${sun[0]} · Sunset ${sun[1]}`]));
  [...shared, ...sun].forEach(sees);

  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'panchangmuhurat://panchang' },
  });
  const app = await reopenApp(light.props.clickActionData.uri, '2027-01-07 14:05');
  expect(app.getPathnameWithParams()).toBe('/panchang');
  ['Today · Thu 7 Jan', ...shared, ...sun].forEach(sees);
});
