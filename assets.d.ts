/// <reference types="expo/types" />

declare module '*.webp' {
  const asset: number;
  export default asset;
}
