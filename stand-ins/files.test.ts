import {testFilesContract} from '../tests/support/filesContract';
import {createMemoryFiles} from './files';

testFilesContract(() => [createMemoryFiles(), '/data']);

test('a full disk rejects a write and leaves the overwritten file empty', async () => {
  const files = createMemoryFiles();
  await files.writeText('/data/job.json', '{}');
  files.setFull(true);

  await expect(files.writeText('/data/job.json', '[]')).rejects.toThrow(
    'space',
  );
  await expect(files.writeText('/data/new.json', '[]')).rejects.toThrow(
    'space',
  );
  expect(files.paths()).toEqual(['/data/job.json']);
  expect(await files.readText('/data/job.json')).toBe('');
});
