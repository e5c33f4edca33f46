module.exports = function (api) {
  api.cache(true);
  return {
    presets: [
      // zustand's middleware reads import.meta, which leaves the page blank unless it is transformed.
      ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
      'nativewind/babel',
    ],
  };
};
