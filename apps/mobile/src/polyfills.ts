import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, which uuid and bcryptjs need.
if (typeof globalThis.crypto?.getRandomValues !== 'function') {
  Object.defineProperty(globalThis, 'crypto', { configurable: true, value: { getRandomValues } });
}
