import { test } from '../browser/fixtures';
import { pressButton } from '../browser/interactions';
import { captureState, createAreaCapture } from '../browser/screenshots';

const captureWhenShown = createAreaCapture('startup');

test('startup failure', async ({ openApp }) => {
  const page = await openApp();
  const appUrl = page.url();
  for (const cause of ['storage', 'key']) {
    await page.goto(`${appUrl}?startupFailure=${cause}`);
    await captureWhenShown(page, 'Try again', cause);
  }
  await pressButton(page, /^Erase/);
  await captureState(page, 'startup/erase');
});
