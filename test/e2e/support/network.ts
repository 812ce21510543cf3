/**
 * Cuts or restores the connection to the server and the stand-ins.
 * The app's own files stay reachable, as on a phone, so that the page can reload while offline.
 */
export async function setAirplaneMode(page, { serverUrl, standInUrl }, isEnabled) {
  for (const origin of [serverUrl, standInUrl]) {
    if (isEnabled)
      await page.context().route(`${origin}/**`, (route) => route.abort('internetdisconnected'));
    else await page.context().unroute(`${origin}/**`);
  }
  if (!isEnabled) await page.evaluate(() => window.dispatchEvent(new Event('online')));
}
