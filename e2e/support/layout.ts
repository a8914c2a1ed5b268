// Each function here runs in the page.

/** Enlarges text as a phone's text size setting does, which a browser has no setting for. */
export async function scaleText(scale) {
  function* fibersOver(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) yield fiber;
  }
  const allTexts = () => [...document.querySelectorAll('[dir=auto], [dir=ltr], [dir=auto] span')];

  // On the web `useWindowDimensions` always says 1, so each use of it is told the phone's answer.
  for (const fiber of new Set(allTexts().flatMap((text) => [...fibersOver(text)]))) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      if (!hook.memoizedState?.fontScale) continue;
      hook.queue?.dispatch((dimensions) => ({ ...dimensions, fontScale: scale }));
    }
  }
  // React has drawn a state set from outside it by the frame after next.
  for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);

  const limitOf = (element) => {
    for (const fiber of fibersOver(element)) {
      const { maxFontSizeMultiplier, allowFontScaling } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  };
  document.getElementById('scaled-text')?.remove();
  if (scale === 1) return;
  const rules = allTexts().map((text, index) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const by = Math.min(scale, limitOf(text));
    text.dataset.text = index;
    return `[data-text="${index}"] { font-size: calc(${fontSize} * ${by}) !important;
      line-height: calc(${lineHeight} * ${by}) !important }`;
  });
  const sheet = { id: 'scaled-text', textContent: rules.join('\n') };
  document.head.append(Object.assign(document.createElement('style'), sheet));
}

/** What is cut off, what sticks out, which words and amounts break, and which targets are small. */
export function layoutFaults() {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const faults = [];
  const report = (fault, element) =>
    faults.push(`${fault}: ${element.ariaLabel ?? element.textContent}`);

  const scrollsSideways = (element) =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));

  for (const text of shown('[dir=auto]:not(input, textarea)')) {
    const box = text.getBoundingClientRect();
    const bounds = text.closest(
      '[role=cell], [role=gridcell], [role=columnheader], [role=rowheader]',
    );
    // A long title or note ends in an ellipsis.
    const isAbridged = getComputedStyle(text).textOverflow === 'ellipsis';
    if (!isAbridged && text.scrollWidth > text.clientWidth + 1) report('clipped', text);
    const isOutside = box.left < 0 || box.right > innerWidth + 0.5;
    if (isOutside && !scrollsSideways(text)) report('off the screen', text);
    const around = (bounds ?? text.parentElement).getBoundingClientRect();
    if (box.right > around.right + 1 || box.bottom > around.bottom + 1) report('sticks out', text);

    for (const node of [...text.childNodes].filter(({ data }) => data)) {
      for (const { index, 0: word } of node.data.matchAll(/−?₹[\d,.]*\d|[\p{L}\p{M}]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const tops = [...range.getClientRects()].map(({ top }) => top);
        if (Math.max(...tops) - Math.min(...tops) > 8) report(`${word} is broken`, text);
      }
    }
  }

  const roles = ['button', 'radio', 'checkbox', 'switch', 'tab'].map((role) => `[role=${role}]`);
  for (const target of shown(`${roles}, input, textarea`)) {
    const { width, height } = target.getBoundingClientRect();
    // Seven columns of 48 don't fit in 320.
    const { parentElement: parent } = target;
    const isDay = [parent, parent.parentElement].some(({ children }) => children.length === 7);
    if (height < 47.5 || width < (isDay ? 40 : 47.5)) report(`${width} × ${height}`, target);
  }
  return faults;
}
