// Large text, as a phone would draw it. A browser has no font scale, and react-native-web drops the
// props that limit one, so they are read from React's own tree.

// iOS's largest accessibility size. Android stops at 2.
const LARGEST_SCALE = 3.571;

/** Runs in the page. It scales every text that is not scaled yet. */
function scaleTexts(systemScale) {
  // As on a phone, the nearest text that sets a prop decides it for the texts inside it.
  function scaleOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber$'));
    let allowed;
    let most;
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      if (fiber.stateNode instanceof Element && !fiber.stateNode.closest('[dir=auto]')) break;
      allowed ??= fiber.memoizedProps?.allowFontScaling;
      most ??= fiber.memoizedProps?.maxFontSizeMultiplier;
    }
    return allowed === false ? 1 : Math.min(systemScale, most || Infinity);
  }

  if (!document.getElementById('large-text')) {
    const style = Object.assign(document.createElement('style'), { id: 'large-text' });
    style.textContent =
      '[data-scaled] { font-size: var(--size) !important; line-height: var(--line) !important }';
    document.head.append(style);
  }
  const texts = document.querySelectorAll(
    ':is([dir=auto], [dir=auto] [style*=font-size]):not([data-scaled])',
  );
  const sizes = [...texts].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = scaleOf(element);
    const scaled = (size) => (size === 'normal' ? size : `${parseFloat(size) * scale}px`);
    return [element, scaled(fontSize), scaled(lineHeight)];
  });
  for (const [element, size, line] of sizes) {
    element.style.setProperty('--size', size);
    element.style.setProperty('--line', line);
    element.dataset.scaled = '';
  }
}

/** Runs in the page. It gives each useWindowDimensions() a font scale, which is always 1 here. */
function setFontScale(fontScale) {
  const root = document.getElementById('root');
  const key = Object.keys(root).find((name) => name.startsWith('__reactContainer$'));
  const fibers = [root[key].stateNode.current];
  for (const fiber of fibers) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      const state = hook.memoizedState;
      if (state?.fontScale && state.fontScale !== fontScale)
        hook.queue?.dispatch?.({ ...state, fontScale });
    }
    fibers.push(...[fiber.child, fiber.sibling].filter(Boolean));
  }
}

function restoreTexts() {
  for (const element of document.querySelectorAll('[data-scaled]')) delete element.dataset.scaled;
}

/** Runs in the page. It resolves once nothing has changed for three frames. */
async function untilStill() {
  let quietFrames = 0;
  const observer = new MutationObserver(() => (quietFrames = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  // Something that never stops changing must not hold up the test.
  for (let frames = 0; quietFrames < 3 && frames < 60; frames += 1) {
    await new Promise(requestAnimationFrame);
    quietFrames += 1;
  }
  observer.disconnect();
}

export const settle = (page) => page.evaluate(untilStill);

/** Resolves to the result of `look()`, which sees the screen with the largest text. */
export async function withLargeText(page, look) {
  // A list lays its rows out again, and may add some.
  for (let pass = 0; pass < 2; pass += 1) {
    await page.evaluate(setFontScale, LARGEST_SCALE);
    await page.evaluate(scaleTexts, LARGEST_SCALE);
    await settle(page);
  }
  try {
    return await look();
  } finally {
    await page.evaluate(setFontScale, 1);
    await page.evaluate(restoreTexts);
    await settle(page);
  }
}
