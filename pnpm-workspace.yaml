nodeLinker: hoisted
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - esbuild
  - node-pty
  - unrs-resolver
ignoredBuiltDependencies:
  - '@mongodb-js/zstd'
  - node-liblzma
