import * as v from 'valibot';
import {companySchema, jobFileSchema} from '../../domain/job';
import {limits} from '../../domain/limits';
import {unitSystems} from '../../domain/units';
import {crossCheck} from './crossCheck';
import {fieldError} from './fieldError';
import {tidy} from './tidy';

const line = v.optional(v.pipe(v.string(), v.maxLength(limits.lineLength)));

/** A job, and what the app takes from its settings, its clock and the Reports screen. */
const schema = v.object({
  ...jobFileSchema.entries,
  company: v.optional(companySchema),
  units: v.optional(v.picklist(unitSystems), 'metres'),
  signerName: line,
  replaces: line,
  issuedAt: v.optional(v.pipe(v.string(), v.isoTimestamp())),
  counter: v.optional(
    v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(999_999)),
  ),
});

const parseJson = (bytes: Uint8Array): unknown => {
  let text;
  try {
    text = new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new Error('the file is not UTF-8 text; save it as UTF-8');
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = (error as Error).message
      .replace(/\s+/g, ' ')
      .replace(
        /in JSON at position (\d+).*/,
        (_, at: string) =>
          `on line ${text.slice(0, Number(at)).split('\n').length}`,
      );
    const hint = text.includes('\0')
      ? 'it may be UTF-16; save it as UTF-8'
      : cause;
    throw new Error(`the file is not valid JSON: ${hint}`);
  }
};

const problemOf = ({
  type,
  input,
  requirement,
  message,
}: v.BaseIssue<unknown>) => {
  if (input === undefined) {
    return 'is missing';
  }
  switch (type) {
    case 'max_length':
      return `has ${String(input).length} characters; the limit is ${requirement}`;
    case 'min_value':
      return `must be at least ${requirement}, not ${input}`;
    case 'max_value':
      return `must be at most ${requirement}, not ${input}`;
    case 'integer':
      return `must be a whole number, not ${input}`;
    default:
      return `is wrong: ${message}`;
  }
};

/** Throws an error that names the field and the cause. */
export const parseJobFile = (bytes: Uint8Array) => {
  const ignored = new Set<string>();
  const tidied = tidy(schema, parseJson(bytes), [], ignored);
  const result = v.safeParse(schema, tidied, {abortEarly: true});
  if (!result.success) {
    const [issue] = result.issues;
    const path = issue.path?.map(({key}) => key as string | number) ?? [];
    throw fieldError(path, problemOf(issue));
  }
  crossCheck(result.output);
  return {job: result.output, ignored: [...ignored]};
};
