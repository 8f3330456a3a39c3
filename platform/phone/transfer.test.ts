import {phoneTransfer} from './transfer';

/** Sizes by path, and the requests under way. */
const mockDisk = {
  sizes: new Map<string, number>(),
  tasks: [] as any[],
  full: false,
};

jest.mock('react-native-blob-util', () => {
  const set = async (path, size) => void mockDisk.sizes.set(path, size);
  const get = path => mockDisk.sizes.get(path);
  return {
    wrap: path => path,
    fs: {
      dirs: {CacheDir: '/cache'},
      writeFile: (path, base64) => set(path, atob(base64).length),
      cp: (from, to) => set(to, get(from)),
      appendFile: (path, from) =>
        set(path, get(path)! + (mockDisk.full ? 0 : get(from)!)),
      stat: async path =>
        mockDisk.sizes.has(path)
          ? {size: get(path)}
          : Promise.reject(new Error('ENOENT')),
      unlink: async path =>
        [...mockDisk.sizes.keys()]
          .filter(name => name === path || name.startsWith(`${path}/`))
          .forEach(name => mockDisk.sizes.delete(name)),
    },
    config: ({path}) => ({
      fetch(_method, _url, _headers, body) {
        const task: any = {sent: get(body), receive: size => set(path, size)};
        const response = new Promise((resolve, reject) => {
          task.answer = (status, headers) =>
            resolve({info: () => ({status, headers})});
          task.fail = message => reject(new Error(message));
        });
        mockDisk.tasks.push(task);
        return Object.assign(response, {cancel: () => task.fail('canceled')});
      },
    }),
  };
});

let controller, request;
const pass = () => jest.advanceTimersByTimeAsync(250);

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(mockDisk, {tasks: [], full: false});
  controller = new AbortController();
  request = {
    url: 'https://speed.example.com',
    signal: controller.signal,
    onProgress: jest.fn(),
  };
});
afterEach(() => {
  if (mockDisk.sizes.size > 0 || jest.getTimerCount() > 0) {
    throw new Error('A file or a timer was left behind.');
  }
});

test('a download is counted by its file, and old files are cleared first', async () => {
  mockDisk.sizes.set('/cache/speed-test/7/8', 1000);
  const result = phoneTransfer.download(request);
  await pass();
  const [task] = mockDisk.tasks;
  task.receive(4000);
  await pass();
  task.receive(9000);
  task.answer(200, {'Content-Type': 'application/octet-stream'});
  expect(await result).toEqual({
    status: 200,
    contentType: 'application/octet-stream',
  });
  expect(request.onProgress.mock.calls).toEqual([[4000], [9000]]);
});

test('an upload sends a file of the size asked, and counts only once answered', async () => {
  const sizes = [2 ** 20, 2 ** 15];
  const results = sizes.map(bytes => phoneTransfer.upload(request, bytes));
  await pass();
  expect(mockDisk.tasks.map(({sent}) => sent).sort((a, b) => b - a)).toEqual(
    sizes,
  );
  expect(request.onProgress).not.toHaveBeenCalled();
  mockDisk.tasks.forEach(task => task.answer(200));
  await Promise.all(results);
  expect(request.onProgress.mock.calls.flat().sort((a, b) => b - a)).toEqual(
    sizes,
  );
});

test('a full disk fails the upload instead of shortening it', async () => {
  mockDisk.full = true;
  await expect(phoneTransfer.upload(request, 2 ** 16)).rejects.toThrow(
    'not written whole',
  );
  expect(mockDisk.tasks).toEqual([]);
});

test.each([
  ['cancelled', () => controller.abort()],
  ['refused', task => task.fail('java.net.ConnectException: ECONNREFUSED')],
])('a download that is %s rejects as such', async (fault, end) => {
  const result = phoneTransfer.download(request);
  await pass();
  mockDisk.tasks[0].receive(4000);
  end(mockDisk.tasks[0]);
  await expect(result).rejects.toMatchObject({fault});
});
