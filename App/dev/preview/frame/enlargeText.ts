// react-native-web gives `dir` to every text and field. Nested text is a span.
const TEXTS = '[dir], [dir] > span';
const ICON_FONT = 'MaterialDesignIcons';

/** Notes each text's own size, which frame.css then doubles. */
function noteSizes(app: HTMLElement): void {
  app.classList.remove('large-text');
  const sizes = [...app.querySelectorAll<HTMLElement>(TEXTS)].map(text => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
    return { text, fontFamily, fontSize, lineHeight };
  });
  for (const { text, fontFamily, fontSize, lineHeight } of sizes) {
    text.toggleAttribute('data-scales', !fontFamily.includes(ICON_FONT));
    text.style.setProperty('--font-size', fontSize);
    text.style.setProperty('--line-height', lineHeight);
  }
  app.classList.add('large-text');
}

/** A ref that stands in for the phone's text size, which a browser lacks. */
export default function enlargeText(app: HTMLDivElement): () => void {
  const observer = new MutationObserver(() => {
    noteSizes(app);
    // Noting the sizes is itself a change, and must not start another round.
    observer.takeRecords();
  });
  noteSizes(app);
  observer.observe(app, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });

  return () => {
    observer.disconnect();
    app.classList.remove('large-text');
  };
}
