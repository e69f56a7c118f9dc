packages:
  - apps/*
  - packages/*

onlyBuiltDependencies:
  - '@shopify/react-native-skia'
  - esbuild
