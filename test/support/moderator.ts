import { createDevModerator } from '../../dev/moderator.ts';
import type { Stack } from '../../dev/stack/start-stack.ts';

export function readFieldValue(html: string, name: string): string {
  return new RegExp(`name="${name}" value="([^"]*)"`).exec(html)?.[1] ?? '';
}

/** A client of the moderator site that keeps its cookies and the CSRF token of its last page. */
export function createAdminClient({ app }: Pick<Stack, 'app'>) {
  const cookies: Record<string, string> = {};
  let csrfToken = '';

  async function sendRequest(url: string, form?: Record<string, string>) {
    const response = await app.inject({
      url,
      cookies,
      ...(form && {
        method: 'POST',
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        body: new URLSearchParams(form).toString(),
      }),
    });
    for (const { name, value } of response.cookies) cookies[name] = value;
    csrfToken = readFieldValue(response.body, '_csrf') || csrfToken;
    return response;
  }

  return {
    cookies,
    getPage: (url: string) => sendRequest(url),
    submitForm: (url: string, fields: Record<string, string> = {}) =>
      sendRequest(url, { _csrf: csrfToken, ...fields }),
    async signIn(credentials: { username: string; password: string }) {
      await sendRequest('/admin/sign-in');
      return sendRequest('/admin/sign-in', { _csrf: csrfToken, ...credentials });
    },
  };
}

export async function signInModerator(stack: Pick<Stack, 'app' | 'db'>, username?: string) {
  const client = createAdminClient(stack);
  await client.signIn(await createDevModerator(stack.db, username));
  await client.getPage('/admin');
  return {
    ...client,
    confirmReturn: (seriesId: string) => client.submitForm(`/admin/returns/${seriesId}/confirm`),

    /** Loads the form of a series, and returns a function that submits it. */
    async openSeriesForm(seriesId: string) {
      const url = `/admin/series/${seriesId}`;
      const emptyForm = {
        revision: readFieldValue((await client.getPage(url)).body, 'revision'),
        summaryEn: '',
        summaryFr: '',
        officialUrlOverride: '',
        pubStatusOverride: '',
      };
      return (fields: Record<string, string>) =>
        client.submitForm(url, { ...emptyForm, ...fields });
    },
  };
}
