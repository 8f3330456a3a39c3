import {cleanTyped} from './typed';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Six decimals are a tenth of a metre. */
const rounded = (degrees: number) => Number(degrees.toFixed(6));

export const formatCoordinates = ({lat, lon}: Coordinates) =>
  `${rounded(lat)}, ${rounded(lon)}`;

const number = String.raw`\d+(?:[.,]\d+)?`;
const angle = String.raw`([-+]?)(${number})(?: ?°(?: ?(${number}) ?'(?: ?(${number}) ?")?)?)?`;
const between = '(?: ?[,;] ?| )';
/** Hemisphere letters stand after both angles, before both, or not at all. */
const spellings = [
  `${angle} ?([NS])${between}?${angle} ?([EW])`,
  `([NS]) ?${angle}${between}?([EW]) ?${angle}`,
  `${angle}()${between}${angle}()`,
].map(pattern => new RegExp(`^${pattern}$`));

const degreesOf = (groups: (string | undefined)[], letterFirst: boolean) => {
  const [sign, ...figures] = letterFirst ? groups.slice(1) : groups.slice(0, 4);
  const letter = groups[letterFirst ? 0 : 4];
  const [degrees, minutes, seconds] = figures.map(figure =>
    Number((figure ?? '0').replace(',', '.')),
  );
  if (minutes >= 60 || seconds >= 60 || (sign && letter)) {
    return NaN;
  }
  const size = degrees + minutes / 60 + seconds / 3600;
  return sign === '-' || letter === 'S' || letter === 'W' ? -size : size;
};

/**
 * Reads latitude then longitude, as map apps copy them: in decimal degrees with
 * a point or a comma, or in degrees, minutes and seconds.
 */
export const parseCoordinates = (typed: string): Coordinates | undefined => {
  const text = cleanTyped(typed.replace(/º/g, '°'))
    .toUpperCase()
    .replace(/[′’]/g, "'")
    .replace(/''|”/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/^\( ?| ?\)$/g, '');
  // "38,42" may be one number, and "38,42,27" could be split in two places.
  if (/^[-+]?\d+(,\d+){1,2}$/.test(text)) {
    return undefined;
  }
  const groups = spellings
    .map(spelling => spelling.exec(text))
    .find(Boolean)
    ?.slice(1);
  if (!groups) {
    return undefined;
  }
  const letterFirst = /^[NS]/.test(text);
  const lat = rounded(degreesOf(groups.slice(0, 5), letterFirst));
  const lon = rounded(degreesOf(groups.slice(5), letterFirst));
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? {lat, lon} : undefined;
};
