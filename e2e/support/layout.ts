import type { Page } from 'playwright-core';

/** Kept as text, so that no compiler adds helpers that the page lacks. */
const FIND_FAULTS = `(() => {
  const TARGET = 44;
  const CONTROLS = 'button, a[href], input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  const shown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true]');
  const name = (element) => (element.ariaLabel || element.textContent).slice(0, 40);
  const inShelf = (element) => {
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      if (overflowX === 'auto' && overflowY === 'hidden') return true;
    }
    return false;
  };
  const hasWords = (element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
  const faults = [];
  for (const element of [...document.querySelectorAll('#root *')].filter(shown)) {
    const isControl = element.matches(CONTROLS);
    if (!isControl && !hasWords(element)) continue;
    const { left, right, width, height } = element.getBoundingClientRect();
    if ((left < -0.5 || right > innerWidth + 0.5) && !inShelf(element))
      faults.push('Runs off the side: ' + name(element));
    if (isControl && Math.min(width, height) < TARGET - 0.5)
      faults.push('Too small to tap, ' + Math.round(width) + ' by ' + Math.round(height) + ': ' + name(element));
  }
  return faults;
})()`;

/** Words and controls that run off the side of the screen, and controls under 44 pt. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate<string[]>(FIND_FAULTS);
}
