module.exports = (api) => {
  // Every test file loads its modules afresh, so under Jest a module loads only when it is used.
  const lazyImports = api.caller((caller) => caller?.bundler === 'jest') && (() => true);
  return { presets: [['babel-preset-expo', { lazyImports }]] };
};
