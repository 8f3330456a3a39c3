import type {Files} from '../platform/files';

interface Remembered {
  size?: number;
  answers: Map<string, unknown>;
}

/**
 * The same files, but each photo is read and hashed once, however many drafts
 * are made. A photo is never rewritten; its size is still asked for every time,
 * so that one which went missing or was cut short is noticed.
 */
export const rememberingPhotos = (files: Files): Files => {
  const photos = new Map<string, Remembered>();

  const once = async <Answer>(
    path: string,
    question: string,
    ask: () => Promise<Answer>,
  ) => {
    const answers = photos.get(path)?.answers;
    const answer =
      (answers?.get(question) as Answer | undefined) ?? (await ask());
    answers?.set(question, answer);
    return answer;
  };

  return {
    ...files,
    async size(path) {
      const size = await files.size(path);
      if (path.endsWith('.jpg') && photos.get(path)?.size !== size) {
        photos.set(path, {size, answers: new Map()});
      }
      return size;
    },
    sha256: path => once(path, 'hash', () => files.sha256(path)),
    // Whole photos would not fit in memory.
    readBytes: (path, start, end) =>
      end === undefined
        ? files.readBytes(path, start)
        : once(path, `${start}-${end}`, () =>
            files.readBytes(path, start, end),
          ),
  };
};
