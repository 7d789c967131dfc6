/**
 * Runs in the page. Doubles every font size, as a phone's text setting does, which a browser
 * cannot. Icons and the navigation bar keep their size there too.
 */
export const doubleText = () => {
  const grow = () => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>(
        '[role=main] :is([dir=auto], span, input), [role=dialog] :is([dir=auto], span, input)',
      ),
    ];
    const fresh = texts
      .filter(text => !text.dataset.grown)
      .map(text => [text, {...pick(getComputedStyle(text))}] as const);
    for (const [text, {fontSize, fontFamily}] of fresh) {
      text.dataset.grown = 'yes';
      // Paper's calendar limits its own text to 150%.
      const isCalendar = text.closest('[data-testid=calendar]');
      if (!fontFamily.includes('Icons')) {
        text.style.setProperty(
          'font-size',
          `${parseFloat(fontSize) * (isCalendar ? 1.5 : 2)}px`,
          'important',
        );
      }
    }
  };
  const pick = ({fontSize, fontFamily}) => ({fontSize, fontFamily});
  new MutationObserver(grow).observe(document, {childList: true, subtree: true});
};
