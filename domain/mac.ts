import {foldTyped} from './typed';

/**
 * Any spelling of a MAC as lower case with colons. Undefined for what no
 * device can have: all zeros, or a multicast address.
 */
export const parseMac = (text: string): string | undefined => {
  const hex = foldTyped(text)
    .replace(/[-:._]/g, '')
    .toLowerCase();
  return /^[0-9a-f][02468ace][0-9a-f]{10}$/.test(hex) && /[^0]/.test(hex)
    ? hex.replace(/..(?!$)/g, '$&:')
    : undefined;
};
