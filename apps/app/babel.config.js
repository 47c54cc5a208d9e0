const { join } = require('node:path');

module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves the unused Paper components out of the bundle.
    production: { plugins: [['react-native-paper/babel', { mappings: require.resolve('./plugins/paper-mappings') }]] },
    // Jest's CommonJS cannot run import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
  overrides: [
    {
      // What the app imports runs when it is first used, so that the till does not wait for the other screens' code.
      // Metro's inlineRequires would do the same to libraries, which may count on the order of their imports.
      test: (file) => Boolean(file?.startsWith(join(__dirname, 'src'))),
      env: { production: { plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]] } },
    },
  ],
};
