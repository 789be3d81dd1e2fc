// The image viewer, with real touches.
import { expect, qr, test } from './support/fixtures';

/** Opens a scan's photo, and returns the gestures and the image's scale. */
async function openViewer(app) {
  const { page } = app;
  await app.open();
  await app.scan(qr('zoom me'));
  await app.text('Saved').click();
  await app.button('Photo of the code').click();
  const image = page.getByTestId('zoomed-image');
  const { width } = await image.boundingBox();
  const scale = async () => Math.round(((await image.boundingBox()).width / width) * 100) / 100;

  const device = await page.context().newCDPSession(page);
  const touch = (type, points = []) =>
    device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
  async function drag(fingersAt, steps = 20) {
    await touch('touchStart', fingersAt(0));
    for (let step = 1; step <= steps; step += 1) await touch('touchMove', fingersAt(step / steps));
    await touch('touchEnd');
  }
  const apart = (reach) => [-1, 1].map((side) => [195, 422 + side * reach]);

  return {
    image,
    scale,
    touch,
    apart,
    pinch: (from, to) => drag((part) => apart(from + (to - from) * part)),
    swipeDown: () => drag((part) => [[195, 300 + 400 * part]]),
    async doubleTap() {
      for (let taps = 0; taps < 2; taps += 1) await drag(() => [[195, 422]], 0);
    },
  };
}

test('check 10: the viewer pinches to 5×, pans within the image, double-taps, and closes on a swipe', async ({
  app,
}) => {
  const { image, scale, pinch, swipeDown, doubleTap } = await openViewer(app);
  await pinch(20, 380);
  await expect.poll(scale).toBe(5);
  await swipeDown();
  await swipeDown();
  await expect.poll(async () => Math.round((await image.boundingBox()).y)).toBe(0);
  await pinch(380, 20);
  await expect.poll(scale).toBe(1);
  await doubleTap();
  await expect.poll(scale).toBe(2.5);
  await doubleTap();
  await expect.poll(scale).toBe(1);

  await swipeDown();
  await expect(image).toBeHidden();
  await expect(app.button('Back')).toBeVisible();
});

test('after a pinch back to 1.03×, a swipe down closes it', async ({ app }) => {
  const { image, scale, touch, apart, swipeDown } = await openViewer(app);
  await touch('touchStart', apart(20));
  for (let reach = 30; reach <= 300; reach += 10) await touch('touchMove', apart(reach));
  await expect.poll(scale).toBe(5);
  await touch('touchMove', apart((300 * 1.03) / 5));
  await expect.poll(scale).toBe(1.03);
  await touch('touchEnd');

  await swipeDown();
  await expect(image).toBeHidden();
});
