# Named, or pnpm takes the sandbox's sample package.json for a project and installs before every script.
packages:
  - .
nodeLinker: hoisted
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - esbuild
  - node-pty
  - unrs-resolver
ignoredBuiltDependencies:
  - '@mongodb-js/zstd'
  - node-liblzma
