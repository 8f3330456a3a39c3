/** Brings hand-written JSON to the form of a schema, by walking that schema. */
import {fieldError, fieldName, quoted, type FieldPath} from './fieldError';
import {
  findChoice,
  foldName,
  readChoice,
  readDay,
  readersByField,
  readFlag,
  readNumber,
  readText,
  readTimestamp,
} from './values';

/** What valibot's schemas show of themselves. */
interface Shape {
  type: string;
  wrapped?: Shape;
  item?: Shape;
  entries?: Record<string, Shape>;
  options?: readonly string[];
  pipe?: readonly Step[];
}

interface Step {
  type: string;
  requirement?: unknown;
}

/** Fields of the data model that a report works out for itself or does not need. */
const derived = [
  'status',
  'jobId',
  'lossPct',
  'scoreMin',
  'scoreMax',
  'missing',
].map(foldName);

const stepOf = (shape: Shape, type: string) =>
  shape.pipe?.find(step => step.type === type);

const isBlank = (value: unknown) =>
  value === null || (typeof value === 'string' && value.trim() === '');

/** One letter added, dropped, changed, or two swapped. */
const isSlipOf = (typed: string, name: string) => {
  const lessOne = (word: string) => [
    word,
    ...Array.from(word, (_, at) => word.slice(0, at) + word.slice(at + 1)),
  ];
  return (
    name.length > 2 &&
    Math.abs(typed.length - name.length) < 2 &&
    lessOne(typed).some(part => lessOne(name).includes(part))
  );
};

const tidyObject = (
  entries: Record<string, Shape>,
  value: unknown,
  path: FieldPath,
  ignored: Set<string>,
) => {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw fieldError(path, `must be an object in { }, not ${quoted(value)}`);
  }
  const names = Object.keys(entries);
  const tidied: Record<string, unknown> = {};
  const strangers: string[] = [];
  for (const [key, field] of Object.entries(value)) {
    const name = names.includes(key) ? key : findChoice(names, key);
    if (name === undefined) {
      strangers.push(key);
    } else if (name in tidied) {
      throw fieldError([...path, name], 'is given twice');
    } else if (!isBlank(field)) {
      tidied[name] = tidy(entries[name], field, [...path, name], ignored);
    }
  }
  for (const key of strangers.filter(
    name => !derived.includes(foldName(name)),
  )) {
    const meant = names.find(
      name => !(name in tidied) && isSlipOf(foldName(key), foldName(name)),
    );
    if (meant) {
      throw fieldError([...path, key], `is not a field; is it "${meant}"?`);
    }
    ignored.add(fieldName([...path, key]).replace(/\[\d+\]/g, '[]'));
  }
  return tidied;
};

const tidyText = (shape: Shape, value: unknown, path: FieldPath) => {
  if (stepOf(shape, 'iso_timestamp')) {
    return readTimestamp(value, path);
  }
  if (stepOf(shape, 'iso_date')) {
    return readDay(value, path);
  }
  return (readersByField.get(path.at(-1)) ?? readText)(value, path);
};

/** Adds the names of fields that it does not know to `ignored`. */
export const tidy = (
  shape: Shape,
  value: unknown,
  path: FieldPath,
  ignored: Set<string>,
): unknown => {
  const {wrapped, entries, item, options} = shape;
  if (wrapped) {
    return tidy(wrapped, value, path, ignored);
  }
  if (entries) {
    return tidyObject(entries, value, path, ignored);
  }
  if (item) {
    if (!Array.isArray(value)) {
      throw fieldError(path, `must be a list in [ ], not ${quoted(value)}`);
    }
    const most = Number(stepOf(shape, 'max_length')?.requirement);
    if (value.length > most) {
      throw fieldError(
        path,
        `has ${value.length} entries; the limit is ${most}`,
      );
    }
    return value.map((entry, index) =>
      tidy(item, entry, [...path, index], ignored),
    );
  }
  if (options) {
    return readChoice(value, path, options);
  }
  if (shape.type === 'number') {
    return readNumber(value, path, !!stepOf(shape, 'integer'));
  }
  return shape.type === 'boolean'
    ? readFlag(value, path)
    : tidyText(shape, value, path);
};
