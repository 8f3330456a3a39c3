import {createHash} from 'node:crypto';
import type {Files} from '../../platform/files';

const bytes = (...values: number[]) => Uint8Array.from(values);

/** What every host's Files must do. `setUp` gives one, and an empty folder in it. */
export const testFilesContract = (setUp: () => [Files, string]) => {
  test('text and bytes come back as written, in folders made on the way', async () => {
    const [files, folder] = setUp();
    await files.writeText(`${folder}/a/b/note.txt`, 'a longer first version');
    await files.writeText(`${folder}/a/b/note.txt`, 'Вход مدخل İ');
    await files.writeBytes(`${folder}/a/raw`, bytes(0, 255, 128));

    expect(await files.readText(`${folder}/a/b/note.txt`)).toBe('Вход مدخل İ');
    expect(await files.readBytes(`${folder}/a/raw`)).toEqual(
      bytes(0, 255, 128),
    );
    expect((await files.list(`${folder}/a`)).sort()).toEqual(['b', 'raw']);
  });

  test('appends build one file, which can be read in ranges', async () => {
    const [files, folder] = setUp();
    const path = `${folder}/new/out`;
    await files.writeBytes(`${folder}/part`, bytes(3, 4));
    await files.appendBytes(path, bytes(1, 2));
    await files.appendFile(path, `${folder}/part`);
    await files.appendBytes(path, bytes(5));

    expect(await files.size(path)).toBe(5);
    expect(await files.readBytes(path, 0, 2)).toEqual(bytes(1, 2));
    expect(await files.readBytes(path, 3, 99)).toEqual(bytes(4, 5));
    expect(await files.readBytes(path, 99, 100)).toEqual(bytes());
    expect(await files.sha256(path)).toBe(
      createHash('sha256')
        .update(bytes(1, 2, 3, 4, 5))
        .digest('hex'),
    );
  });

  test('a range of one file is appended to another', async () => {
    const [files, folder] = setUp();
    const [path, source] = [`${folder}/out`, `${folder}/source`];
    await files.writeBytes(source, bytes(1, 2, 3, 4, 5));
    await files.appendFile(path, source, [3, 5]);
    await files.appendFile(path, source, [0, 2]);

    expect(await files.readBytes(path)).toEqual(bytes(4, 5, 1, 2));
    expect(await files.size(source)).toBe(5);
  });

  test('copy and move never overwrite', async () => {
    const [files, folder] = setUp();
    await files.writeText(`${folder}/one`, '1');
    await files.writeText(`${folder}/two`, '2');
    await expect(
      files.copy(`${folder}/one`, `${folder}/two`),
    ).rejects.toThrow();
    await expect(
      files.move(`${folder}/one`, `${folder}/two`),
    ).rejects.toThrow();
    await files.copy(`${folder}/one`, `${folder}/x/one`);
    await files.move(`${folder}/two`, `${folder}/y/two`);

    expect(await files.readText(`${folder}/x/one`)).toBe('1');
    expect(await files.readText(`${folder}/y/two`)).toBe('2');
    expect((await files.list(folder)).sort()).toEqual(['one', 'x', 'y']);
  });

  test('what is missing has no size, lists nothing and cannot be read', async () => {
    const [files, folder] = setUp();
    await files.writeText(`${folder}/job/photos/1`, '');
    await files.writeText(`${folder}/job-2`, '');
    await files.remove(`${folder}/job`);
    await files.remove(`${folder}/job`);

    expect(await files.size(`${folder}/job/photos/1`)).toBeUndefined();
    expect(await files.size(`${folder}/job-2`)).toBe(0);
    expect(await files.list(`${folder}/job`)).toEqual([]);
    await expect(files.readText(`${folder}/job/photos/1`)).rejects.toThrow();
  });
};
