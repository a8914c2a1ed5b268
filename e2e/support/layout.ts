// Each function here runs in the page.

/** Enlarges text as a phone's text size setting does, which a browser has no setting for. */
export function scaleText(scale) {
  const limitOf = (element) => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) {
      const { maxFontSizeMultiplier, allowFontScaling } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  };
  document.getElementById('scaled-text')?.remove();
  if (scale === 1) return;
  const texts = [...document.querySelectorAll('[dir=auto], [dir=ltr], [dir=auto] span')];
  const rules = texts.map((text, index) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const by = Math.min(scale, limitOf(text));
    text.dataset.text = index;
    return `[data-text="${index}"] { font-size: calc(${fontSize} * ${by}) !important;
      line-height: calc(${lineHeight} * ${by}) !important }`;
  });
  const sheet = { id: 'scaled-text', textContent: rules.join('\n') };
  document.head.append(Object.assign(document.createElement('style'), sheet));
}

/** What is cut off, what sticks out, which amounts break across lines, and which targets are small. */
export function layoutFaults() {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const faults = [];
  const report = (fault, element) =>
    faults.push(`${fault}: ${element.ariaLabel ?? element.textContent}`);

  for (const text of shown('[dir=auto]:not(input, textarea)')) {
    const box = text.getBoundingClientRect();
    // The table scrolls sideways, and a long title or note ends in an ellipsis.
    const bounds = text.closest(
      '[role=cell], [role=gridcell], [role=columnheader], [role=rowheader]',
    );
    const isAbridged = getComputedStyle(text).textOverflow === 'ellipsis';
    if (!isAbridged && text.scrollWidth > text.clientWidth + 1) report('clipped', text);
    if (!bounds && (box.left < 0 || box.right > innerWidth + 0.5)) report('off the screen', text);
    const around = (bounds ?? text.parentElement).getBoundingClientRect();
    if (box.right > around.right + 1 || box.bottom > around.bottom + 1) report('sticks out', text);

    for (const node of [...text.childNodes].filter(({ data }) => data)) {
      for (const { index, 0: amount } of node.data.matchAll(/₹[\d,.]*\d/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + amount.length);
        const tops = [...range.getClientRects()].map(({ top }) => top);
        if (Math.max(...tops) - Math.min(...tops) > 8) report('amount broken', text);
      }
    }
  }

  const roles = ['button', 'radio', 'checkbox', 'switch', 'tab'].map((role) => `[role=${role}]`);
  for (const target of shown(`${roles}, input, textarea`)) {
    const { width, height } = target.getBoundingClientRect();
    // Seven columns of 48 don't fit in 320.
    const isDay = target.parentElement.parentElement.children.length === 7;
    if (height < 47.5 || width < (isDay ? 40 : 47.5)) report(`${width} × ${height}`, target);
  }
  return faults;
}
