/* global print */
// A bare call, since Metro would delay a named import until its first use.
require('./hermesPrelude');
require('../../platform/phone/polyfills/text');

/** Calls the entry's `main`, if it has one, and prints what that returns. */
exports.run = ({main}) => {
  let outcome;
  if (main) {
    new Promise(resolve => resolve(main(globalThis.input))).then(
      result => (outcome = {result}),
      error => (outcome = {error}),
    );
  }
  require('./hermesPrelude').runEventLoop(() => outcome);
  if (main && !outcome) {
    throw new Error('main never settled');
  }
  if (outcome?.error) {
    throw outcome.error;
  }
  if (outcome?.result !== undefined) {
    print(JSON.stringify(outcome.result));
  }
};
