/** What upper-case text on a label is, as far as its shape tells. */

export const shortSerialLength = 9;

/** Hikvision: model, build date, four letters, short serial, feature letters. */
export const isLongSerial = (text: string) =>
  /^[A-Z][A-Z0-9/()+-]{2,40}20\d{6}[A-Z]{4}[A-Z0-9]{2}\d{7}[A-Z]{0,5}$/.test(
    text,
  );

export const isPlainSerial = (text: string) =>
  /^[A-Z0-9]{9,24}$/.test(text) && /\d/.test(text);

/** A Reolink UID, or a Xiongmai serial. Either reaches the camera from the internet. */
export const isCloudId = (text: string) =>
  /^9527[A-Z0-9]{12}$/.test(text) ||
  (/^[0-9A-F]{16}$/.test(text) && /[A-F]/.test(text));

/** Uniview's, which binds the device to an account. */
export const isRegisterCode = (text: string) => /^[A-Z0-9]{25,26}$/.test(text);

/** A Hikvision verification code or a Dahua safety code, alone or run on to a serial. */
export const holdsSecret = (text: string) =>
  /^([A-Z0-9]{2}\d{7})?[A-Z]{6}$/.test(text) ||
  /^[A-Z0-9]{2}\d{7}[A-Z]{6}(CS|DS)-/.test(text) ||
  /^([A-Z0-9]{15})?L2[A-Z0-9]{6}$/.test(text);

export const isCodeSized = (text: string) =>
  /^([A-Z]{6}|[A-Z0-9]{8})$/.test(text);

/** Any code that a label prints is a plain run of six or more. */
export const couldBeSecret = (text: string) => /^[A-Z0-9]{6,}$/.test(text);

export const isModel = (text: string) =>
  /^[A-Z0-9][A-Z0-9 /().+_-]{0,63}$/.test(text);

export const isAxisSerial = (text: string) =>
  /^(B8A44F|00408C|ACCC8E)[0-9A-F]{6}$/.test(text);

/** As EAN-8, UPC-A, EAN-13 and ITF-14 have. So has one serial in ten of those lengths. */
export const hasProductCheckDigit = (text: string) =>
  /^(\d{8}|\d{12,14})$/.test(text) &&
  [...text]
    .reverse()
    .reduce(
      (sum, digit, place) => sum + Number(digit) * (place % 2 ? 3 : 1),
      0,
    ) %
    10 ===
    0;
