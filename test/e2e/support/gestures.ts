const STEP_COUNT = 12;
const FRAME_MS = 20;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses at `from`, holds for `holdMs`, moves to `to` and releases, with real touch events. */
export async function dragByTouch(page, from, to, { holdMs = 800 } = {}) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [from]);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const fraction = step / STEP_COUNT;
    await dispatchTouch('touchMove', [
      { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction },
    ]);
    await page.waitForTimeout(FRAME_MS);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}
