import { createDevModerator } from '../../../dev/moderator.ts';

/** Signs in to the moderator site in a new browser context. */
export async function openModeratorSite({ openApp, stack }, contextOptions = {}) {
  const { username, password } = await createDevModerator(stack.db);
  const page = await openApp({ path: `${stack.serverUrl}/admin`, ...contextOptions });
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('heading', { name: 'Reported returns' }).waitFor();
  return page;
}
