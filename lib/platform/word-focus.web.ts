function centreOf(word: Element): { clientX: number; clientY: number } {
  const { x, y, width, height } = word.getBoundingClientRect();
  return { clientX: x + width / 2, clientY: y + height / 2 };
}

function isInSight(word: Element): boolean {
  const { clientX, clientY } = centreOf(word);
  return document.elementFromPoint(clientX, clientY) === word;
}

/** Starts at the first word in sight. Words are no tab stops, since a page has hundreds. */
export function focusWord(direction: number): void {
  const words = [...document.querySelectorAll<HTMLElement>('.word:not([aria-hidden=true] *)')];
  const place = words.findIndex((word) => word === document.activeElement);
  const next = place === -1 ? words.find(isInSight) : words[place + (direction === 0 ? -1 : 1)];
  if (next === undefined) return;
  next.tabIndex = -1;
  next.onkeydown = ({ key }) => {
    if (key === 'Enter')
      next.dispatchEvent(new MouseEvent('click', { bubbles: true, ...centreOf(next) }));
  };
  next.focus();
}
