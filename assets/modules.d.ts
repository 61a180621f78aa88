/** Metro gives a bundled file as a handle for `expo-asset`. */
declare module '*.wasm' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}
