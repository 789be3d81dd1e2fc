// What breaks the layout rules on the screen that is showing.

/** Runs in the page, and returns a line for each fault. */
export function findLayoutFaults() {
  const TARGET = 44;
  // A line's box is taller than its letters.
  const SLACK = { x: 1, y: 4 };
  const AXES = {
    x: { start: 'left', end: 'right', overflow: 'overflowX' },
    y: { start: 'top', end: 'bottom', overflow: 'overflowY' },
  };

  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[inert], [aria-hidden=true]');
  const nameOf = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[axis.overflow]);
  const ancestorsOf = (element) =>
    element.parentElement ? [element.parentElement, ...ancestorsOf(element.parentElement)] : [];

  /** Whether part of an element is beyond the screen or a clipping view, where no scrolling helps. */
  const isCutOff = (element) =>
    Object.entries(AXES).some(([name, axis]) => {
      let box = element.getBoundingClientRect();
      const isBeyond = (frame) =>
        box[axis.start] < frame[axis.start] - SLACK[name] ||
        box[axis.end] > frame[axis.end] + SLACK[name];
      for (const ancestor of ancestorsOf(element)) {
        const frame = ancestor.getBoundingClientRect();
        if (scrolls(ancestor, axis)) {
          if (isBeyond(frame) && frame[axis.end] - frame[axis.start] < TARGET) return true;
          box = frame;
        } else if (getComputedStyle(ancestor)[axis.overflow] === 'hidden' && isBeyond(frame)) {
          return true;
        }
      }
      return isBeyond({ left: 0, top: 0, right: innerWidth, bottom: innerHeight });
    });

  /** A word of ordinary length that has to break in the middle. Codes and links may. */
  function brokenWordIn(element) {
    const range = document.createRange();
    for (const node of element.childNodes) {
      if (node.nodeType !== Node.TEXT_NODE) continue;
      for (const word of node.data.matchAll(/(?<!\S)[A-Za-z][a-z]{1,11}(?=[.,:?]?(\s|$))/g)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) return word[0];
      }
    }
    return undefined;
  }

  const controls = [
    ...document.querySelectorAll(
      'button, a, input, textarea, [role=radio], [role=checkbox], [role=switch]',
    ),
  ].filter(isShown);
  // Icons are texts of one private character.
  const texts = [...document.querySelectorAll('[dir=auto]')].filter(
    (element) => /[^\s\p{Co}]/u.test(element.textContent) && isShown(element),
  );
  const parts = [...new Set([...controls, ...texts])];

  /** The part of an element that its scrolling views show. */
  function boxInView(element) {
    const box = element.getBoundingClientRect().toJSON();
    for (const axis of Object.values(AXES)) {
      for (const scroller of ancestorsOf(element).filter((view) => scrolls(view, axis))) {
        const frame = scroller.getBoundingClientRect();
        box[axis.start] = Math.max(box[axis.start], frame[axis.start]);
        box[axis.end] = Math.min(box[axis.end], frame[axis.end]);
      }
    }
    return box;
  }

  // A notice lies over everything for a moment.
  const placed = parts
    .filter((element) => !element.closest('[role=status]'))
    .map((element) => ({
      element,
      box: element.getBoundingClientRect(),
      inView: boxInView(element),
      scroller: ancestorsOf(element).find((ancestor) => scrolls(ancestor, AXES.y)),
    }));

  // Parts that scroll together are compared wherever they are, and others where they show.
  function overlap(first, second) {
    const [a, b] = [first, second].map((part) =>
      first.scroller === second.scroller ? part.box : part.inView,
    );
    return (
      !first.element.contains(second.element) &&
      !second.element.contains(first.element) &&
      Object.entries(AXES).every(
        ([name, { start, end }]) =>
          Math.min(a[end], b[end]) - Math.max(a[start], b[start]) > SLACK[name],
      )
    );
  }

  return [
    ...controls.flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      const size = `${Math.round(width)}×${Math.round(height)}`;
      return Math.round(Math.min(width, height)) < TARGET ? `${nameOf(control)} is ${size}` : [];
    }),
    ...parts.filter(isCutOff).map((element) => `${nameOf(element)} is cut off`),
    ...texts.flatMap((text) => {
      const word = brokenWordIn(text);
      return word ? `${nameOf(text)} breaks inside "${word}"` : [];
    }),
    ...placed.flatMap((first, at) =>
      placed
        .slice(at + 1)
        .filter((second) => overlap(first, second))
        .map((second) => `${nameOf(first.element)} overlaps ${nameOf(second.element)}`),
    ),
  ];
}
