module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // React Compiler memoises components and hooks, so src/ needs no useMemo or useCallback.
  overrides: [{ test: './src', plugins: ['babel-plugin-react-compiler'] }],
};
