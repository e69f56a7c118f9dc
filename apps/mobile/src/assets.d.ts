// Metro turns an imported picture into an id that image views understand.
declare module '*.png' {
  const asset: number;
  export default asset;
}
