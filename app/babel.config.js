module.exports = (api) => {
  const testing = api.env('test');
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Paper's plugin bundles only the components in use.
    plugins: testing ? [] : ['react-native-paper/babel'],
  };
};
