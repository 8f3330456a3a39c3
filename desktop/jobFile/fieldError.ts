export type FieldPath = readonly (string | number)[];

/** `points[2].name` */
export const fieldName = (path: FieldPath) =>
  path
    .map(key => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .slice(1) || 'the file';

export const fieldError = (path: FieldPath, problem: string) =>
  new Error(`${fieldName(path)} ${problem}`);

export const quoted = (value: unknown) => {
  const text = JSON.stringify(value);
  return text.length > 60 ? `${text.slice(0, 60)}…` : text;
};
