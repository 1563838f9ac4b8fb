/** A digest of computeDay's source, kept true by revision.test.js. Days cached by another engine are dropped. */
export const ENGINE_REVISION = '0d37ad7d7b7c';
