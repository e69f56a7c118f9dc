packages:
  - apps/*
  - packages/*

onlyBuiltDependencies:
  - '@shopify/react-native-skia'
  - esbuild

# e2e/ and bench/ import the workspace's packages. The root package.json cannot list them, because
# npm reads it when installing from Git and does not know the workspace: protocol.
publicHoistPattern:
  - '@mistake-journal/*'
