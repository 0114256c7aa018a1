module.exports = (api) => {
  const testing = api.env('test');
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // The compiler is named here, not in app.json, so that Jest tests the code that ships.
    // Paper's plugin bundles only the components in use.
    plugins: ['babel-plugin-react-compiler', ...(testing ? [] : ['react-native-paper/babel'])],
  };
};
