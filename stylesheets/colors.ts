// White on the sky blue has a contrast of 2.2, too little in sunlight; this navy has 7.5.
const brand = {brand: '#3fb9f2', onBrand: '#04202e', backdrop: '#000000a6'};

const light = {
  ...brand,
  page: '#ffffff',
  panel: '#eaf3f7',
  text: '#000000',
  muted: '#3d4a52',
  accent: '#00527a',
  error: '#a01010',
  success: '#0a5a2e',
  outline: '#5f6f78',
  hairline: '#b9c4ca',
  pressed: '#00000024',
};

export type Colors = typeof light;

const dark: Colors = {
  ...brand,
  page: '#090909',
  panel: '#16232b',
  text: '#ffffff',
  muted: '#b8c4cb',
  accent: '#6ccbf7',
  error: '#ffa099',
  success: '#6fdc9a',
  outline: '#8497a1',
  hairline: '#3a474f',
  pressed: '#ffffff33',
};

export const palettes = {light, dark};
