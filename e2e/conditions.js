// Gives a page the permissions, position, network and storage that a row of the table of screens asks for.

/** As `npm run test:browser` builds it in. Tests answer it inside the browser. */
export const FEED_URL = 'http://127.0.0.1:8793/calendar/2027.json';

/** Runs in the page. */
function standIn({ permission, position, storageFault }) {
  if (permission) {
    const isUnasked = permission === 'undetermined' || permission === 'will-refuse';
    let state = isUnasked ? 'default' : permission;
    Object.defineProperty(Notification, 'permission', { get: () => state });
    Notification.requestPermission = async () =>
      (state = /granted|undetermined/.test(permission) ? 'granted' : 'denied');
  }
  if (position) {
    navigator.permissions.query = async () => ({ state: position === 'denied' ? 'denied' : 'granted' });
    navigator.geolocation.getCurrentPosition = (succeed, fail) => {
      if (position === 'unavailable') fail({ code: 2 });
      else if (position !== 'no-fix') succeed({ coords: { latitude: position.lat, longitude: position.lon } });
    };
  }
  if (storageFault) {
    Storage.prototype[storageFault === 'cannot-read' ? 'getItem' : 'setItem'] = () => {
      throw new Error('Storage is not available');
    };
  }
}

export async function impose(page, { network, ...others }) {
  await page.addInitScript(standIn, others);
  if (!network) return;
  await page.route(FEED_URL, async (route) => {
    if (network === 'offline') await route.abort();
    else if (network !== 'no-reply')
      await route.fulfill({ ...network, headers: { 'access-control-allow-origin': '*' } });
  });
}
