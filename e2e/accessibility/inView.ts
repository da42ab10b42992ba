import type { Locator } from '@playwright/test';

import type { Phone } from '../support/Phone';
import { PILL_COLORS } from './violations';

type Targets = { pillColors: string[]; liveText?: Element };

/** Runs in the browser, so it can use nothing from outside itself. */
function findInBrowser(frame: HTMLElement, { pillColors, liveText }: Targets) {
  const ROUNDING = 1;

  /** The nearest view that scrolls this one, or else the whole app. */
  function viewportOf(view: Element): Element {
    const parent = view.parentElement;
    const scrolls = /auto|scroll/.test(getComputedStyle(parent).overflowY);
    return scrolls || parent.matches('.app') ? parent : viewportOf(parent);
  }

  function findProblem(view: Element): string | null {
    const box = view.getBoundingClientRect();
    const viewport = viewportOf(view).getBoundingClientRect();
    const bottom = Math.min(box.bottom, viewport.bottom);

    // A text that is too tall to fit must begin in view and fill most of it.
    const heightNeeded =
      box.height > 0.9 * viewport.height ? 0.8 * viewport.height : box.height;
    if (box.top < viewport.top - ROUNDING) return 'out of view';
    if (bottom - box.top < heightNeeded - ROUNDING) return 'out of view';

    const centerX = box.left + box.width / 2;
    const centerY = (box.top + bottom) / 2;
    const isCovered = [
      [centerX, centerY],
      [centerX, box.top + 2],
      [centerX, bottom - 2],
      [box.left + 2, centerY],
      [box.right - 2, centerY],
    ].some(([x, y]) => {
      const topmost = document.elementFromPoint(x, y);
      // A disabled control lets the point through to a view that contains it.
      return !view.contains(topmost) && !topmost?.contains(view);
    });
    return isCovered ? 'covered' : null;
  }

  frame.scrollIntoView({ block: 'nearest' });
  const violations: string[] = [];

  const problem = liveText && findProblem(liveText);
  if (problem) violations.push(`“${liveText.textContent}” is ${problem}`);

  const pills = [...frame.querySelectorAll('.app [role=button]')].filter(
    button =>
      pillColors.includes(getComputedStyle(button).backgroundColor) &&
      !button.closest('[aria-hidden=true]'),
  );
  for (const pill of pills) {
    // A tab's pill scrolls with its page, so it must be in view from the top.
    const viewport = viewportOf(pill);
    const { scrollTop } = viewport;
    viewport.scrollTop = 0;
    const pillProblem = findProblem(pill);
    viewport.scrollTop = scrollTop;
    if (pillProblem)
      violations.push(`the pill “${pill.ariaLabel}” is ${pillProblem}`);
  }
  return violations;
}

/** Checks that the screen's pill and its live text are wholly in view and uncovered. */
export async function findOutOfView(phone: Phone, liveText?: Locator) {
  return phone.app.evaluate(findInBrowser, {
    pillColors: PILL_COLORS.map(color => `rgb(${color.join(', ')})`),
    liveText: await liveText?.elementHandle(),
  });
}
