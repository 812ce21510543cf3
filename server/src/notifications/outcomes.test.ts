import { expect, test } from 'vitest';
import { createFailureOutcome } from './outcomes.ts';

const createOutcome = (attemptCount) =>
  createFailureOutcome({ id: 1, attemptCount }, 'HTTP_503', new Date(0));

test('the retry delay doubles up to one hour', () => {
  const delaysSeconds = [1, 2, 3, 10, 11, 30].map((count) => createOutcome(count).dueAt / 1_000);

  expect(delaysSeconds).toEqual([5, 10, 20, 2_560, 3_600, 3_600]);
});

test('a push fails for good after its last attempt', () => {
  expect([createOutcome(33).state, createOutcome(34).state]).toEqual(['queued', 'failed']);
});
