const logEnd = (x: number, y: number) =>
  `<g transform="translate(${x} ${y})">
    <circle r="10" stroke-width="3"/>
    <path d="M4.9 -0.9A5 5 0 1 1 0.9 -4.9M0 0L6.5 -6.5" stroke-width="1.7"/>
  </g>`;

/** The ends of three stacked logs, each with a ring and a drying crack, on a 48 × 48 grid. */
export const logoSvg = (color: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" fill="none" stroke="${color}" stroke-linecap="round">
    ${logEnd(24, 14)}${logEnd(12.5, 34)}${logEnd(35.5, 34)}
  </svg>`;
