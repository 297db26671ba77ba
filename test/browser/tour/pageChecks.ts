// These functions run in the page. Each returns a description of every problem that it finds.

/** Runs all of axe's default rules, and those of WCAG 2.2. */
export async function listAxeViolations() {
  const { violations } = await window.axe.run({
    resultTypes: ['violations'],
    rules: { 'target-size': { enabled: true } },
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** react-native-web makes every pressable view focusable, whether or not it has a role. */
export function listControlProblems(minTargetSize) {
  const { axe } = window;
  const controls = [
    ...document.querySelectorAll('main :is(button, input, textarea, [tabindex="0"])'),
  ].filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'));
  axe.setup();
  const problems = controls.flatMap((control) => {
    const name = axe.commons.text.accessibleText(control);
    const { width, height } = control.getBoundingClientRect();
    if (!name) return `No name: ${control.outerHTML}`;
    if (!axe.commons.aria.getRole(control)) return `No role: ${name}`;
    const isTooSmall = Math.round(Math.min(width, height)) < minTargetSize;
    return isTooSmall ? `Target of ${width} × ${height}: ${name}` : [];
  });
  axe.teardown();
  return controls.length > 0 ? problems : ['No controls'];
}

/** Finds text that leaves its container or the screen sideways, or breaks where it must not. */
export function listLayoutProblems() {
  // A longer word cannot fit on a line. Scripts without letter case can break between letters.
  const FITTING_WORD = /(?<!\p{LC})\p{LC}{2,24}(?!\p{LC})/gu;

  function getTextRange(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function hasLineBreak(range) {
    const [first, ...others] = range.getClientRects();
    return others.some((rect) => rect.top > first.top + first.height / 2);
  }

  function overflowsAncestor(node, bounds) {
    for (let ancestor = node.parentElement; ancestor; ancestor = ancestor.parentElement) {
      // A chip bar scrolls sideways by design.
      if (getComputedStyle(ancestor).overflowX === 'auto') return false;
      const { left, right, width } = ancestor.getBoundingClientRect();
      if (width > 0 && (bounds.left < left - 1 || bounds.right > right + 1)) return true;
    }
    return false;
  }

  function listMatchRanges(node, pattern) {
    return [...node.data.matchAll(pattern)].map((match) =>
      getTextRange(node, match.index, match.index + match[0].length),
    );
  }

  function findProblem(node) {
    const wordBounds = listMatchRanges(node, /\S+/g).map((range) => range.getBoundingClientRect());
    if (wordBounds.some((bounds) => overflowsAncestor(node, bounds))) return 'Overflow';
    if (listMatchRanges(node, /\p{Nd}[\p{Nd}.,]*\p{Nd}/gu).some(hasLineBreak))
      return 'Split number';
    if (listMatchRanges(node, FITTING_WORD).some(hasLineBreak)) return 'Split word';
    const isTabLabel = node.parentElement.closest('[role=tab]') !== null;
    return isTabLabel && hasLineBreak(getTextRange(node)) ? 'Wrapped tab label' : null;
  }

  return [...document.querySelectorAll('main *:not([inert] *, textarea)')]
    .filter((element) => element.checkVisibility())
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node instanceof Text && /[\p{L}\p{N}]/u.test(node.data))
    .flatMap((node) => {
      const problem = findProblem(node);
      return problem ? `${problem}: ${node.data}` : [];
    });
}
