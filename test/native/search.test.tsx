import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { SERVER_URL } from './support/api.ts';
import { buildSeries, renderApp } from './support/render-app.tsx';

const CLIMBER = buildSeries(1, 'Ascent of Ash', { aliases: ['The Tower Climber'] });
const LEDGER = buildSeries(2, 'Crimson Ledger', { followersOrigin: 'readers' });

function createRankingHandler({ isFilling = false } = {}) {
  return http.get(`${SERVER_URL}/v1/rankings/most-followed`, () =>
    HttpResponse.json({ results: [CLIMBER, LEDGER], next: null, isFilling }),
  );
}

test('Search highlights the ranges that the server returns', async () => {
  const results = [{ series: CLIMBER, matched: 'The Tower Climber', ranges: [[4, 15]] }];
  const handlers = [http.get(`${SERVER_URL}/v1/search`, () => HttpResponse.json({ results }))];
  await renderApp({ path: 'search', handlers });

  await fireEvent.changeText(screen.getByLabelText('Search series'), 'tower climb');

  expect(await screen.findByTestId('highlight')).toHaveTextContent('Tower Climb');
  expect(screen.queryByText('Limited results')).not.toBeOnTheScreen();
});

test('Search falls back to the device while offline', async () => {
  await renderApp({ path: 'search', series: [CLIMBER, LEDGER] });

  await fireEvent.changeText(screen.getByLabelText('Search series'), 'legder');

  expect(await screen.findByTestId('highlight')).toHaveTextContent('Ledger');
  expect(screen.getByText('Limited results')).toBeOnTheScreen();
});

test('Explore adds a ranked series with one tap', async () => {
  await renderApp({ path: 'explore', handlers: [createRankingHandler()] });

  await fireEvent.press(await screen.findByLabelText('Add Crimson Ledger to your library'));

  expect(await screen.findByLabelText('In your library: Crimson Ledger')).toBeOnTheScreen();
});

test('Explore names both origins when a ranking mixes them', async () => {
  await renderApp({ path: 'explore', handlers: [createRankingHandler()] });

  expect(await screen.findByText('Followers here and on MangaUpdates')).toBeOnTheScreen();
});

test('Explore leaves out a series that the device knows to be hidden', async () => {
  const series = [{ ...LEDGER, hidden: true }];
  await renderApp({ path: 'explore', series, handlers: [createRankingHandler()] });

  expect(await screen.findByText('Ascent of Ash')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Crimson Ledger')).not.toBeOnTheScreen());
});

test('Explore says that the catalogue is still filling', async () => {
  await renderApp({ path: 'explore', handlers: [createRankingHandler({ isFilling: true })] });

  expect(await screen.findByText('The catalogue is on its way')).toBeOnTheScreen();
  expect(screen.getByText('Ascent of Ash')).toBeOnTheScreen();
});

test('For You works offline', async () => {
  const ratedSeries = [3, 4, 5].map((id) => buildSeries(id, `Duel No. ${id}`));
  const entries = ratedSeries.map(({ id, sourceId }) => ({ seriesId: id, rating: sourceId - 0.5 }));
  await renderApp({ path: 'explore', series: [CLIMBER, ...ratedSeries], entries });

  await fireEvent.press(screen.getByRole('tab', { name: 'For You' }));

  expect(await screen.findByText(/^Because you rated Duel No\. 5 4\.5/)).toBeOnTheScreen();
  expect(screen.getByText('Ascent of Ash')).toBeOnTheScreen();
});
