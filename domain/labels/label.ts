/** All that is ever kept of a label. */
export interface LabelFields {
  serial: string;
  model?: string;
  mac?: string;
}

export type LabelRefusal =
  | 'productBarcode'
  | 'appLink'
  | 'cloudId'
  | 'registerCode'
  | 'secret'
  | 'macAddress'
  | 'severalLabels'
  | 'unrecognised';

/** What else a serial could be. Only the user can tell, so they are asked. */
export type LabelDoubt = 'materialCode' | 'checkDigit' | 'macAddress' | 'short';

export interface AcceptedLabel {
  label: LabelFields;
  doubt?: LabelDoubt;
  refusal?: undefined;
}

/** A refusal carries nothing of what was read. */
export type LabelReading =
  AcceptedLabel | {label?: undefined; doubt?: undefined; refusal: LabelRefusal};
