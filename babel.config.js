module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where `import()` needs this.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
