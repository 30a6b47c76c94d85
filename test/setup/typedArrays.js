// node-web-audio-api checks `instanceof Float32Array` in the host realm, and Jest's sandbox has
// its own constructor.
globalThis.Float32Array = require('node:vm').runInThisContext('Float32Array');
