const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'gifted-charts-core',
  'lucide-react-native',
  'd3-[^/]+',
  'internmap',
  'lineclip',
  'react-error-boundary',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
};
