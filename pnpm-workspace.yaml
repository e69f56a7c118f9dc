packages:
  - apps/*
  - packages/*

onlyBuiltDependencies:
  - '@shopify/react-native-skia'
  - esbuild

# FlashList throws when a row reports its size after the list has shrunk past it.
patchedDependencies:
  '@shopify/flash-list@2.0.2': patches/@shopify__flash-list@2.0.2.patch

# e2e/ and bench/ import the workspace's packages. The root package.json cannot list them, because
# npm reads it when installing from Git and does not know the workspace: protocol.
publicHoistPattern:
  - '@mistake-journal/*'
