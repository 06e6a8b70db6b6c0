/**
 * Runs in the page. Lists controls under 44 points, text that overlaps other
 * text or leaves its control or the screen, and truncated text in a row.
 */
export function listLayoutFaults(): string[] {
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    !element.closest('[inert]');
  const faults: string[] = [];

  for (const control of root.querySelectorAll(
    'button, a, input, [role=radio], [role=checkbox], [role=slider]'
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (
      isShown(control) &&
      !control.closest('[aria-hidden="true"]') &&
      Math.min(width, height) < 43.5
    ) {
      faults.push(
        `Target of ${width}x${height}: ${control.ariaLabel ?? control.textContent}`
      );
    }
  }

  const words: { text: string; box: DOMRect; scroller: Element | undefined }[] =
    [];
  const scrollers = [...root.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto'
  );
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement!;
    const text = walker.currentNode.textContent!.trim();
    if (text === '' || !isShown(element)) continue;
    const isTruncated =
      getComputedStyle(element).overflowX !== 'visible' &&
      (element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 4);
    if (isTruncated) {
      if (element.closest('[data-testid$="-row"], nav'))
        faults.push(`Truncated: ${text}`);
      continue;
    }
    const wordBoxes = [
      ...walker.currentNode.textContent!.matchAll(/\S+/g),
    ].flatMap((match) => {
      const range = document.createRange();
      range.setStart(walker.currentNode, match.index);
      range.setEnd(walker.currentNode, match.index + match[0].length);
      return [...range.getClientRects()];
    });
    const bounds = (
      element.closest('button, li') ?? document.body
    ).getBoundingClientRect();
    const scroller = scrollers.findLast((candidate) =>
      candidate.contains(element)
    );
    for (const box of wordBoxes) {
      if (box.left < bounds.left - 1 || box.right > bounds.right + 1)
        faults.push(`Out of bounds: ${text}`);
      for (const other of words) {
        const overlapX =
          Math.min(box.right, other.box.right) -
          Math.max(box.left, other.box.left);
        const overlapY =
          Math.min(box.bottom, other.box.bottom) -
          Math.max(box.top, other.box.top);
        if (scroller === other.scroller && overlapX > 1 && overlapY > 4)
          faults.push(`Overlap: ${other.text} and ${text}`);
      }
      words.push({ text, box, scroller });
    }
  }
  return faults;
}
