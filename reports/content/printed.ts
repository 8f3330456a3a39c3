/** A job's values in the form that the pages show them. */

const surrogates = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
/** Soft hyphens, zero-width spaces and direction overrides, as pasted text brings them. */
const invisible = /[\u00ad\u200b\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Half an emoji, as a length limit can leave it, has no UTF-8 form. */
export const printedText = (text: string) =>
  text
    .replace(surrogates, found => (found.length === 2 ? found : '\ufffd'))
    .replace(invisible, '')
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .trim();

export const textIfAny = (text = '') => printedText(text) || undefined;

export const flagIfSet = (set?: boolean) => (set ? (true as const) : undefined);

export const tenths = (value: number) => Math.round(value * 10) / 10;

export const ifKnown = <Value, Result>(
  value: Value | undefined,
  print: (known: Value) => Result,
) => (value === undefined ? undefined : print(value));

const offset = /([+-]\d\d):?(\d\d)?$/;

/** `2027-01-06 14:30 +03:00`, in the zone where it happened, whatever the host's. */
export const printedTime = (timestamp: string) => {
  const [, hours = '+00', minutes = '00'] =
    offset.exec(timestamp.slice(16)) ?? [];
  return `${timestamp.slice(0, 10)} ${timestamp.slice(11, 16)} ${hours}:${minutes}`;
};

export const timestampOfPrinted = (time: string) =>
  time.replace(' ', 'T').replace(' ', ':00');
