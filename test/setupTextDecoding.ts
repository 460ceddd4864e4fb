// @exodus/bytes takes Node's Buffer as proof of a full TextDecoder, but Expo's reads only UTF-8.
// A phone has no Buffer, so loading the library without one selects the code that a phone runs.
const nodeBuffer = Buffer;
Reflect.set(globalThis, 'Buffer', undefined);
jest.requireActual('@exodus/bytes/encoding-lite.js');
Reflect.set(globalThis, 'Buffer', nodeBuffer);

export {};
