/** A digest of computeDay's source, kept true by revision.test.js. Days cached by another engine are dropped. */
export const ENGINE_REVISION = '73d9c032f789';
