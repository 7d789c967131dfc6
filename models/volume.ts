/** Whole ten-thousandths of a m³. Volumes are money here, so they are never floats. */
export type Volume = number;

export const ONE_M3: Volume = 10_000;

/** Reads the digits on either side of a decimal separator, rounding half-up to 4 places. */
export const volumeFromDigits = (whole: string, fraction: string): Volume =>
  Number(whole + fraction.slice(0, 4).padEnd(4, '0')) + (fraction.charAt(4) >= '5' ? 1 : 0);

const withPoint = (units: number, places: number) => {
  const digits = String(units).padStart(places + 1, '0');
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
};

export const roundToHundredths = (volume: Volume) => Math.floor((volume + 50) / 100);

/** A total as shown: rounded half-up to 2 decimals. */
export const formatVolume = (volume: Volume) => withPoint(roundToHundredths(volume), 2);

/** One log's volume as shown: all 4 stored decimals. */
export const formatLogVolume = (volume: Volume) => withPoint(volume, 4);
