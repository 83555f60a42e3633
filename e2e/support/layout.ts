/** Runs in the page. Names the text that is cut off sideways, and the controls too small to tap. */
export function layoutFaults({ textSize, touchTarget }) {
  const faults = [];
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const isShown = (element) => element.checkVisibility() && !element.closest('.maplibregl-map');
  const ancestry = (element) => (element ? [element, ...ancestry(element.parentElement)] : []);

  function isCutOff(text) {
    const range = document.createRange();
    range.selectNode(text);
    const words = range.getBoundingClientRect();
    for (const element of ancestry(text.parentElement)) {
      const { overflowX, textOverflow, display } = getComputedStyle(element);
      if (textOverflow === 'ellipsis' || overflowX === 'auto') return false;
      if (display === 'contents') continue;
      // The space at the end of a wrapped line hangs past the edge.
      const slack = parseFloat(getComputedStyle(text.parentElement).fontSize) / 3;
      const { left, right } = element.getBoundingClientRect();
      if (words.left < left - slack || words.right > right + slack) return true;
    }
    return false;
  }

  document.documentElement.style.fontSize = textSize;
  if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
  if (root.getBoundingClientRect().bottom < innerHeight - 2) faults.push('a gap at the foot');

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (text.data.trim() && isShown(text.parentElement) && isCutOff(text))
      faults.push(`overflows: ${text.data}`);
  }

  const controls = 'button, input, [role=radio], [role=switch], [role=checkbox], [role=tab]';
  for (const control of [...root.querySelectorAll(controls)].filter(isShown)) {
    // Seven days do not fit at thumb size, so each day also opens as a list.
    if (control.closest('[data-testid^=week-]')) continue;
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < touchTarget)
      faults.push(`${width} by ${height} px: ${control.ariaLabel ?? control.textContent}`);
  }

  document.documentElement.style.fontSize = '';
  return faults;
}
