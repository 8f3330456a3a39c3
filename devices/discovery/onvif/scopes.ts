import {textField} from '../sighting';

const decoded = (value: string) => {
  try {
    return decodeURIComponent(value);
  } catch {
    return value;
  }
};

const wanted =
  /^(?:onvif:\/\/[^/]*\/(?:type\/(?=manufacturer\/))?(hardware|model|name|manufacturer|mfr|mac|macaddr|macaddress|serial|serialnumber|version|type|profile)\/|odm:(name):)(.*)/i;

/** Gives the values of the first of `keys`, in lower case, that has any. */
export type Scopes = (...keys: string[]) => string[];

export const readScopes = (list: string): Scopes => {
  const values = new Map<string, string[]>();
  // Some firmware leaves spaces in a value, so a scope runs to the next URI.
  for (const scope of list.replace(/\s+/g, ' ').split(/ (?=[a-z]+:)/i)) {
    const match = wanted.exec(scope);
    const value = match && textField(decoded(match[3]));
    if (value) {
      const key = match[1]?.toLowerCase() ?? 'label';
      values.set(key, [...(values.get(key) ?? []), value]);
    }
  }
  return (...keys) => values.get(keys.find(key => values.has(key)) ?? '') ?? [];
};
