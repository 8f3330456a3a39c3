import {onFirstUse} from './onFirstUse';

// Hermes has no TextDecoder, and fontkit needs ASCII, UTF-16 and Mac Roman.
onFirstUse(globalThis, 'TextDecoder', () => {
  globalThis.TextDecoder =
    require('@exodus/bytes/encoding-lite.js').TextDecoder;
});
