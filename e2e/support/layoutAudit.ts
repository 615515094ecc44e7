/**
 * Lists clipped, overlapping and mid-word-wrapped text, clipped controls, and targets under 48 dp.
 * It runs in the page, so it references nothing outside its own body.
 */
export function findLayoutProblems(): string[] {
  const MIN_TARGET_SIZE = 47.5;
  const TOLERANCE = 2;
  const CONTROLS =
    'input, textarea, [role=button], [role=link], [role=tab], [role=checkbox], [role=radio], [role=switch]';
  const problems: string[] = [];
  const root =
    [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;

  const isShown = (element: Element) =>
    element.checkVisibility({visibilityProperty: true}) &&
    !element.closest('[aria-hidden=true], [inert]');
  const isScrollable = (overflow: string) =>
    overflow === 'auto' || overflow === 'scroll';

  function getAncestors(element: Element): Element[] {
    return element.parentElement
      ? [element, ...getAncestors(element.parentElement)]
      : [];
  }

  /** The scroll view, tab bar or toast that `element` moves with. Different layers may overlap. */
  function getLayer(element: Element): Element | undefined {
    return getAncestors(element).find(ancestor => {
      const {overflowX, overflowY} = getComputedStyle(ancestor);
      return (
        isScrollable(overflowX) ||
        isScrollable(overflowY) ||
        ancestor.matches('[role=tablist], [role=status]')
      );
    });
  }

  function isClipped(rect: DOMRect, container: Element): boolean {
    let canScrollX = false;
    let canScrollY = false;
    return getAncestors(container).some(ancestor => {
      const {overflowX, overflowY} = getComputedStyle(ancestor);
      canScrollX ||= isScrollable(overflowX);
      canScrollY ||=
        isScrollable(overflowY) && ancestor.clientHeight >= MIN_TARGET_SIZE;
      const bounds = ancestor.getBoundingClientRect();
      const exceedsX =
        rect.left < bounds.left - TOLERANCE ||
        rect.right > bounds.right + TOLERANCE;
      const exceedsY =
        rect.top < bounds.top - TOLERANCE ||
        rect.bottom > bounds.bottom + TOLERANCE;
      const isBoundary = overflowX !== 'visible' || ancestor.matches(CONTROLS);
      return (
        isBoundary && ((exceedsX && !canScrollX) || (exceedsY && !canScrollY))
      );
    });
  }

  function getTextRects(node: Node, start: number, end: number): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(rect => rect.width > 0);
  }

  for (const control of [...root.querySelectorAll(CONTROLS)].filter(isShown)) {
    const rect = control.getBoundingClientRect();
    const name = control.getAttribute('aria-label') ?? control.textContent;
    if (Math.min(rect.width, rect.height) < MIN_TARGET_SIZE) {
      problems.push(`target is ${rect.width} by ${rect.height}: ${name}`);
    }
    if (isClipped(rect, control.parentElement)) {
      problems.push(`control is clipped: ${name}`);
    }
  }

  const words: {text: string; rect: DOMRect; layer?: Element}[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    const isTruncatedOnPurpose =
      getComputedStyle(element).textOverflow === 'ellipsis';
    if (
      !isShown(element) ||
      isTruncatedOnPurpose ||
      element.matches('textarea')
    ) {
      continue;
    }
    const layer = getLayer(element);
    for (const {0: text, index} of node.textContent.matchAll(/\S+/g)) {
      const rects = getTextRects(node, index, index + text.length);
      if (rects.length > 1 && /^\p{L}{1,16}[.,?!]?$/u.test(text)) {
        problems.push(`word is split across lines: ${text}`);
      }
      if (rects.some(rect => isClipped(rect, element))) {
        problems.push(`text is clipped: ${node.textContent}`);
      }
      words.push(...rects.map(rect => ({text, rect, layer})));
    }
  }

  words.forEach((first, index) => {
    for (const second of words.slice(index + 1)) {
      const width =
        Math.min(first.rect.right, second.rect.right) -
        Math.max(first.rect.left, second.rect.left);
      const height =
        Math.min(first.rect.bottom, second.rect.bottom) -
        Math.max(first.rect.top, second.rect.top);
      if (first.layer === second.layer && Math.min(width, height) > TOLERANCE) {
        problems.push(`text overlaps: ${first.text} and ${second.text}`);
      }
    }
  });
  return [...new Set(problems)];
}
