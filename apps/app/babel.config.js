module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves the unused Paper components out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest's CommonJS cannot run import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
