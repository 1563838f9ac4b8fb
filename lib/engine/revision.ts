/** A digest of this folder's source, kept true by revision.test.js. Days cached by another engine are dropped. */
export const ENGINE_REVISION = '6e980467c97b';
