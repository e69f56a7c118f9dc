// Skia's web layer without React. The package keeps these modules' types in another folder.
declare module '@shopify/react-native-skia/lib/module/skia/web' {
  export * from '@shopify/react-native-skia/lib/typescript/src/skia/web';
}
declare module '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage' {
  export * from '@shopify/react-native-skia/lib/typescript/src/skia/web/JsiSkImage';
}
declare module '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface' {
  export * from '@shopify/react-native-skia/lib/typescript/src/skia/web/JsiSkSurface';
}
declare module '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb' {
  export * from '@shopify/react-native-skia/lib/typescript/src/web/LoadSkiaWeb';
}
