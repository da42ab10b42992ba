import type { Phone } from '../support/Phone';

export type Box = { left: number; top: number; right: number; bottom: number };

/** A text, an icon or a control. */
export type MeasuredView = {
  name: string;
  box: Box;
  /** The views that clip it. One that scrolls counts at its full length. */
  bounds: Box[];
  /** A view that scrolls may pass behind a fixed one without overlapping it. */
  scrolls: boolean;
};

export type Measures = {
  texts: (MeasuredView & {
    isIcon: boolean;
    color: number[];
    background: number[];
  })[];
  controls: (MeasuredView & { background: number[] })[];
  /** The height of the part that scrolls, as a fraction of the screen's. */
  scrollingFraction: number;
};

/** Runs in the browser, so it can use nothing from outside itself. */
function measure(frame: HTMLElement): Measures {
  const COVERED_SCREEN = '[aria-hidden=true]:has(h1)';
  const rgb = (color: string) => (color.match(/[\d.]+/g) ?? []).map(Number);
  const boxOf = (part: Element | Range): Box =>
    part.getBoundingClientRect().toJSON();
  const clips = (view: Element) =>
    getComputedStyle(view).overflowX !== 'visible';
  const scrolls = (view: Element) =>
    view.matches('div') && /auto|scroll/.test(getComputedStyle(view).overflowY);
  const isControl = (view: Element) =>
    view.matches('button, textarea, [tabindex="0"][aria-label]');
  const textsOf = (view: Element) =>
    [...view.childNodes].filter(node => node instanceof Text);
  const isText = (view: Element) =>
    textsOf(view).some(text => text.data.trim());

  function selfAndAncestors(view: Element): Element[] {
    const parent = view.parentElement;
    return view === frame || !parent
      ? [view]
      : [view, ...selfAndAncestors(parent)];
  }

  function boxOfScrollContent(scroller: Element): Box {
    const { left, right, top } = boxOf(scroller);
    const start = top - scroller.scrollTop;
    return { left, right, top: start, bottom: start + scroller.scrollHeight };
  }

  function boundsOf(view: Element): Box[] {
    const clippers = selfAndAncestors(view).filter(clips);
    const scroller = clippers.find(scrolls);
    if (!scroller) return clippers.map(boxOf);
    const inner = clippers.slice(0, clippers.indexOf(scroller));
    return [...inner.map(boxOf), boxOfScrollContent(scroller)];
  }

  function describe(view: Element) {
    const backgrounds = selfAndAncestors(view).map(under =>
      rgb(getComputedStyle(under).backgroundColor),
    );
    return {
      name: view.ariaLabel ?? view.textContent,
      box: boxOf(view),
      bounds: boundsOf(view),
      scrolls: selfAndAncestors(view).some(scrolls),
      background: backgrounds.find(([, , , alpha = 1]) => alpha === 1) ?? [],
    };
  }

  /** Spaces are left out, because they may hang over the end of a line. */
  function boxesOfWords(text: Text): Box[] {
    return [...text.data.matchAll(/\S+/g)].map(word => {
      const range = document.createRange();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      return boxOf(range);
    });
  }

  /** Where the letters are, which may be outside their view. */
  function boxOfLetters(view: Element): Box {
    const words = textsOf(view).flatMap(boxesOfWords);
    // A font's own box can be taller than its lines.
    const spare = parseFloat(getComputedStyle(view).fontSize) / 5;
    return {
      left: Math.min(...words.map(word => word.left)),
      right: Math.max(...words.map(word => word.right)),
      top: Math.min(...words.map(word => word.top)) + spare,
      bottom: Math.max(...words.map(word => word.bottom)) - spare,
    };
  }

  const shown = [...frame.querySelectorAll('.app *')].filter(
    view => view.checkVisibility() && !view.closest(COVERED_SCREEN),
  );
  const scroller = shown.find(
    view => scrolls(view) && view.scrollHeight > view.clientHeight,
  );

  return {
    controls: shown.filter(isControl).map(describe),
    texts: shown
      .filter(view => isText(view) && !isControl(view))
      .map(view => ({
        ...describe(view),
        box: boxOfLetters(view),
        isIcon: getComputedStyle(view).fontFamily.includes('Icons'),
        color: rgb(getComputedStyle(view).color),
      })),
    scrollingFraction: (scroller ?? frame).clientHeight / frame.clientHeight,
  };
}

export function measureScreen(phone: Phone) {
  return phone.app.evaluate(measure);
}

/**
 * Waits until nothing in the app has moved for a few frames. Layout reaches the
 * app through timers and frames, so counting them holds on a slow machine too.
 */
export function waitUntilStill(phone: Phone) {
  return phone.app.evaluate(async frame => {
    const STILL_FRAMES = 4;
    let lastLayout = '';
    let stillFrames = 0;

    while (stillFrames < STILL_FRAMES) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      await new Promise(resolve => setTimeout(resolve));
      for (const animation of document.getAnimations()) {
        if (animation instanceof CSSTransition) animation.finish();
      }

      const layout = [...frame.querySelectorAll('.app [dir], .app button')]
        .map(view => view.getBoundingClientRect().bottom)
        .join();
      stillFrames = layout === lastLayout ? stillFrames + 1 : 0;
      lastLayout = layout;
    }
  });
}
