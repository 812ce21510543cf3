import { expect, test } from 'vitest';
import { createPreviewRenderer } from './preview-renderer.ts';

const LIST = { name: 'Favourites', description: '', displayName: null, series: [] };

test('concurrent requests for the same content share one image', async () => {
  const renderPreview = createPreviewRenderer({});

  const images = await Promise.all(Array.from({ length: 30 }, () => renderPreview(LIST, 'en')));

  expect(new Set(images).size).toBe(1);
});

test('a renamed list gets a new image', async () => {
  const renderPreview = createPreviewRenderer({});
  const image = await renderPreview(LIST, 'en');

  const renamedImage = await renderPreview({ ...LIST, name: 'Classics' }, 'en');

  expect(renamedImage.equals(image)).toBe(false);
});

test('an image is refused while one is rendered and eight wait', async () => {
  const renderPreview = createPreviewRenderer({});

  const results = await Promise.allSettled(
    Array.from({ length: 10 }, (_, index) => renderPreview({ ...LIST, name: `${index}` }, 'en')),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { statusCode: 429 } },
  ]);
});
