// @exodus/bytes takes a global Buffer as proof of Node's TextDecoder, but jest-expo installs Expo's, which reads only
// UTF-8. Loaded without Buffer, the library selects the decoders that it uses on a phone.
const nodeBuffer = globalThis.Buffer;
Reflect.deleteProperty(globalThis, 'Buffer');
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
