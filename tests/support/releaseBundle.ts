import {relative} from 'node:path';
import {createContext, runInContext} from 'node:vm';
import {read} from './nativeProjects';

type Os = 'android' | 'ios';

/**
 * Stands for any native object: whatever is read or called gives another. It has
 * no `__` marks, or it would pass for a worklet.
 */
const anything = (known: object = {}) =>
  new Proxy(function () {}, {
    get: (_, name) =>
      name in known
        ? known[name]
        : name === Symbol.toPrimitive
          ? () => ''
          : typeof name === 'symbol' || name === 'then' || name.startsWith('__')
            ? undefined
            : anything(),
    apply: () => anything(),
  });

const withConstants = (constants: object, methods: object = {}) => ({
  getConstants: () => constants,
  ...constants,
  ...methods,
});

const screen = {width: 390, height: 844, scale: 3, fontScale: 1};
const missing = async () => Promise.reject({code: 'ENOENT'});

/** The answers of a phone on which the app has just been installed. */
const answers = (os: Os, onCrash: (message: string) => void) => ({
  PlatformConstants: withConstants({
    reactNativeVersion: {major: 0, minor: 85, patch: 3},
    Version: 36,
    osVersion: '26.0',
  }),
  DeviceInfo: withConstants({Dimensions: {window: screen, screen}}),
  SourceCode: withConstants({
    scriptURL: os === 'ios' ? 'file:///main.jsbundle' : 'assets://index',
  }),
  I18nManager: withConstants({isRTL: false}),
  AppState: withConstants({initialAppState: 'active'}),
  Appearance: {getColorScheme: () => 'light'},
  ExceptionsManager: {
    reportException: ({message, stack}) =>
      onCrash(`${message} in ${stack.map(frame => frame.methodName)}`),
  },
  NativeMicrotasksCxx: {queueMicrotask},
  NativeReactNativeFeatureFlagsCxx: new Proxy(
    {},
    {has: () => true, get: () => () => false},
  ),
  NativePerformanceCxx: null,
  RNGetRandomValues: {
    getRandomBase64: length => Buffer.alloc(length).toString('base64'),
  },
  RNAsyncStorage: {
    legacy_multiGet: async () => [],
    legacy_multiSet: async () => {},
  },
  RNCNetInfo: {
    getCurrentState: async () => ({type: 'none', isConnected: false}),
  },
  RNKeychainManager: {getAllGenericPasswordServices: async () => []},
  NativeWifiLink: {read: async () => ({})},
  ReactNativeBlobUtil: withConstants(
    {DocumentDir: '/files', LibraryDir: '/Library', CacheDir: '/cache'},
    {exists: (_, answer) => answer(false), ls: missing, readFile: missing},
  ),
});

const settle = async () => {
  for (let turn = 0; turn < 20; turn++) {
    await new Promise(resolve => setTimeout(resolve, 5));
  }
};

/** The files in a bundle, in the order in which it defines them. */
export const modulesIn = (os: Os): string[] => {
  const {sources} = JSON.parse(read(`build/bundles/${os}/index.bundle.map`));
  const paths = sources.map((path: string) => relative('.', path));
  return paths.slice(paths.indexOf('index.js'));
};

/** Starts a release bundle in a bare context that lacks what Hermes lacks, and opens each tab. */
export const launch = async (os: Os) => {
  const paths = modulesIn(os);
  const [evaluated, crashes, roots, texts] = [[], [], [], []];
  const native = {
    ...answers(os, message => crashes.push(message)),
    RNNTurboModule: {setRoot: async (_, root) => void roots.push(root)},
  };
  const timers = [];
  const phone = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    HermesInternal: {hasPromise: () => true},
    nativeModuleProxy: new Proxy(
      {},
      {
        get: (_, name) =>
          native[name] === null ? null : anything(native[name]),
      },
    ),
    nativeFabricUIManager: anything({
      createNode(_tag, _kind, _root, props, fiber) {
        // A screen waits for its insets before it draws.
        const nativeEvent = {
          insets: {top: 0, right: 0, bottom: 0, left: 0},
          frame: {x: 0, y: 0, ...screen},
        };
        queueMicrotask(() =>
          fiber.memoizedProps?.onInsetsChange?.({nativeEvent}),
        );
        texts.push(...(props?.text ? [props.text] : []));
        return {};
      },
      unstable_getCurrentEventPriority: () => undefined,
    }),
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    __workletsModuleProxy: anything(),
    __reanimatedModuleProxy: anything(),
    nativeLoggingHook() {},
    nativePerformanceNow: () => performance.now(),
    setTimeout: (run, ms) => timers.push(setTimeout(run, ms)),
    clearTimeout: id => clearTimeout(timers[id - 1]),
    setInterval: () => 0,
    clearInterval() {},
    requestAnimationFrame: () => 0,
    cancelAnimationFrame() {},
    TextEncoder,
    atob,
    btoa,
  });

  // Metro's `__d` defines a module; wrapping it shows which ones are evaluated.
  let [defined, define] = [0, undefined];
  Object.defineProperty(phone, '__d', {
    set: metroDefine => (define = metroDefine),
    get:
      () =>
      (factory, ...rest) => {
        const path = paths[defined++];
        const watched = (...args) => {
          evaluated.push(path);
          return factory(...args);
        };
        define(watched, ...rest);
      },
  });

  try {
    runInContext(
      `for (const name of ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat']) delete Intl[name];
       delete Array.prototype.toSorted;
       delete globalThis.WebAssembly;`,
      phone,
    );
    runInContext(read(`build/bundles/${os}/index.bundle`), phone);
    phone.__rctDeviceEventEmitter.emit('RNN.AppLaunched');
    await settle();

    const [{root} = {}] = roots;
    const tabs = root?.children.map(stack => stack.children[0]) ?? [];
    for (const [index, {id, data}] of tabs.entries()) {
      phone.RN$AppRegistry.runApplication(data.name, {
        rootTag: 10 * index + 1,
        fabric: true,
        initialProps: {componentId: id},
      });
      await settle();
    }
    return {crashes, tabs, texts, evaluated};
  } finally {
    timers.forEach(clearTimeout);
  }
};
