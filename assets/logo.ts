/** The end of a log, with its rings and a drying crack, on a 48 × 48 grid. */
export const logoSvg = (color: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" fill="none" stroke="${color}" stroke-linecap="round">
    <circle cx="24" cy="24" r="21" stroke-width="5"/>
    <path d="M35.1 18.6A13 13 0 1 1 29.4 12.9" stroke-width="2.6"/>
    <path d="M28.6 23.4A6.3 6.3 0 1 1 24.6 19.4" stroke-width="2.6"/>
    <path d="M22.6 25.4L38 10" stroke-width="2.6"/>
  </svg>`;
