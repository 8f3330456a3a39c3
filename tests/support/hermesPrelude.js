/* global print */

// hermes-engine-cli is older than React Native's Hermes and has no host around
// it. This adds only what a phone has, so that what a phone lacks still fails.

const jobs = [];
const timers = new Map();
let lastTimer = 0;
let skippedMs = 0;
const startedAt = Date.now();
const now = () => Date.now() - startedAt + skippedMs;

const addTimer = (run, ms = 0, args, repeats) => {
  timers.set(++lastTimer, {run, ms, args, repeats, due: now() + ms});
  return lastTimer;
};

const bytesOf = binary => Uint8Array.from(binary, unit => unit.charCodeAt(0));

Object.assign(globalThis, {
  performance: {now},
  queueMicrotask: job => void jobs.push(job),
  // This engine's promises are scheduled through setImmediate.
  setImmediate: (job, ...args) => void jobs.push(() => job(...args)),
  setTimeout: (run, ms, ...args) => addTimer(run, ms, args, false),
  setInterval: (run, ms, ...args) => addTimer(run, ms, args, true),
  clearTimeout: id => timers.delete(id),
  clearInterval: id => timers.delete(id),
  console: {log: print, info: print, warn: print, error: print, assert() {}},
  TextEncoder: class {
    encode(text = '') {
      const whole = text.replace(
        /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g,
        found => (found.length === 2 ? found : '\ufffd'),
      );
      return bytesOf(unescape(encodeURIComponent(whole)));
    }
  },
});

// Both packages come with React Native.
const {
  AbortController,
  AbortSignal,
} = require('abort-controller/dist/abort-controller');
const {fromByteArray, toByteArray} = require('base64-js');
Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  atob: text =>
    Array.from(
      toByteArray(text.padEnd(Math.ceil(text.length / 4) * 4, '=')),
      byte => String.fromCharCode(byte),
    ).join(''),
  btoa: binary => fromByteArray(bytesOf(binary)),
});

function at(index) {
  return this[index < 0 ? this.length + index : index];
}
[Array, String, Object.getPrototypeOf(Uint8Array)].forEach(type =>
  Object.defineProperty(type.prototype, 'at', {value: at, writable: true}),
);

Promise.allSettled = promises =>
  Promise.all(
    Array.from(promises, promise =>
      Promise.resolve(promise).then(
        value => ({status: 'fulfilled', value}),
        reason => ({status: 'rejected', reason}),
      ),
    ),
  );

/** Runs jobs and timers until `isDone`, skipping the waits between timers. */
exports.runEventLoop = isDone => {
  for (;;) {
    while (jobs.length > 0) {
      jobs.splice(0).forEach(job => job());
    }
    if (isDone() || timers.size === 0) {
      return;
    }
    const [id, timer] = [...timers].reduce((first, next) =>
      next[1].due < first[1].due ? next : first,
    );
    skippedMs += Math.max(0, timer.due - now());
    timer.due = now() + timer.ms;
    if (!timer.repeats) {
      timers.delete(id);
    }
    timer.run(...timer.args);
  }
};
