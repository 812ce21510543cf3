import { fireEvent, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { buildSeries } from '../support/build-series.ts';
import { SERVER_URL } from './support/api.ts';
import { renderApp } from './support/render-app.tsx';

const REPORT_URL = `${SERVER_URL}/v1/series/1/hiatus-report`;

test('Continue lists a series that returned while it was on hold', async () => {
  await renderApp({
    series: [buildSeries(1, 'Crimson Ledger', { returnedAt: new Date().toISOString() })],
    entries: [{ seriesId: '1', status: 'on_hold', chapter: 87, updatedAt: 1 }],
  });

  expect(await screen.findByText('You stopped at Ch. 87')).toBeOnTheScreen();
});

test('a report that the server already has shows as pending', async () => {
  let report = null;
  const handlers = [
    http.get(REPORT_URL, () => HttpResponse.json({ report })),
    http.post(REPORT_URL, () => {
      report = { state: 'pending', evidenceUrl: null, createdAt: new Date(), closedAt: null };
      const error = { code: 'already_reported', message: '' };
      return HttpResponse.json({ error }, { status: 409 });
    }),
  ];
  const series = buildSeries(1, 'Crimson Ledger', { pubStatus: 'hiatus' });
  await renderApp({ series: [series], handlers, path: 'series/1' });

  await fireEvent.press(await screen.findByRole('button', { name: 'Report return from hiatus' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Send report' }));

  expect(await screen.findByText('Your report is pending')).toBeOnTheScreen();
});
