import {act, render} from '@testing-library/react-native';
import {CodeScanner} from './CodeScanner';

// The camera's own hooks run; only the objects that Nitro would make are ours.
const mockController = {setTorchMode: jest.fn()};
const mockListeners = {};
const mockHybrid = (own = {}) =>
  new Proxy(own, {
    get: (_, name: string) =>
      name in own || !/^(add|set|start|stop|dispose)/.test(String(name))
        ? own[name]
        : listener => {
            mockListeners[name] = listener;
            return {remove() {}};
          },
  });
const mockFactory = {
  cameraPermissionStatus: 'not-determined',
  requestCameraPermission: jest.fn(),
  createDeviceFactory: async () => mockHybrid({cameraDevices: []}),
  createObjectOutput: () => mockHybrid(),
  createPreviewOutput: () => mockHybrid(),
  createOrientationManager: () => mockHybrid(),
  createZoomGestureController: () => mockHybrid(),
  createTapToFocusGestureController: () => mockHybrid(),
  createCameraSession: async () =>
    mockHybrid({configure: async () => [mockHybrid(mockController)]}),
};
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () =>
      new Proxy(
        {},
        {
          get: (_, name) =>
            mockFactory?.[name] ?? (() => new Promise(() => {})),
        },
      ),
  },
  getHostComponent: name => name,
  callback: f => ({f}),
}));

const show = async (status: string, torch = false) => {
  mockFactory.cameraPermissionStatus = 'not-determined';
  mockFactory.requestCameraPermission.mockImplementation(async () => {
    mockFactory.cameraPermissionStatus = status;
  });
  const props = {active: true, torch, onCodes: jest.fn(), onProblem: jest.fn()};
  render(<CodeScanner {...props} />);
  await act(async () => {});
  return props;
};

test('a refused permission is reported', async () => {
  expect((await show('denied')).onProblem.mock.calls).toEqual([['denied']]);
});

test('codes arrive, with product barcodes marked', async () => {
  const {onCodes} = await show('authorized');
  mockListeners.setOnObjectsScannedCallback([
    {type: 'code-128', value: 'SN12345678'},
    {type: 'ean-13', value: '4006381333931'},
    {type: 'itf-14', value: '14006381333938'},
    {type: 'qr', value: undefined},
  ]);
  expect(onCodes.mock.lastCall[0].map(code => code.productBarcode)).toEqual([
    false,
    true,
    true,
  ]);
});

test('the torch waits for the picture, and a missing one is no camera fault', async () => {
  mockController.setTorchMode.mockRejectedValue(new Error('No flash unit'));
  const {onProblem} = await show('authorized', true);
  expect(mockController.setTorchMode).not.toHaveBeenCalled();

  await act(async () => mockListeners.addOnStartedListener());
  expect(mockController.setTorchMode).toHaveBeenCalledWith('on');
  expect(onProblem).not.toHaveBeenCalled();

  mockListeners.addOnErrorListener(new Error('Camera in use'));
  expect(onProblem).toHaveBeenCalledWith('unavailable');
});
