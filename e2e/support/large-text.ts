/**
 * Runs in the page. Doubles every font size, as a phone's text setting does and a browser cannot.
 * Icons and the navigation bar keep their size there too.
 */
export const doubleText = () => {
  const TEXTS = ':is([role=main], [role=dialog]) :is([dir=auto], span, input):not([data-grown])';
  new MutationObserver(() => {
    const texts = [...document.querySelectorAll<HTMLElement>(TEXTS)];
    const sizes = texts.map(text => parseFloat(getComputedStyle(text).fontSize));
    texts.forEach((text, index) => {
      text.dataset.grown = 'yes';
      // The calendar limits its own text to 150%.
      const scale = text.closest('[data-testid=calendar]') ? 1.5 : 2;
      if (!getComputedStyle(text).fontFamily.includes('Icons')) {
        text.style.setProperty('font-size', `${sizes[index] * scale}px`, 'important');
      }
    });
  }).observe(document, {childList: true, subtree: true});
};
