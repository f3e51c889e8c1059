const TEST_FILES = ['**/__tests__/**', '*.test.{ts,tsx}', '*.spec.ts'];

const ROOT_ICON_IMPORT = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>; the root adds 1.9 MB.',
  allowTypeImports: true,
};
const ROOT_ZOD_IMPORT = {
  name: 'zod',
  message: 'Import zod/v3; the root adds 0.5 MB, mostly translations.',
};
const DEV_IMPORTS = {
  group: ['.*/**/dev', '.*/**/e2e'],
  message: 'The release must build with dev/ and e2e/ deleted.',
};
const NATIVE_IMPORTS = {
  group: ['.*/**/native'],
  message: 'Only index.js imports src/native. Call useServices() instead.',
};
const SCREEN_IMPORTS = {
  group: ['.*/**/screens'],
  message: 'Only src/navigation imports src/screens.',
};
const DATA_IMPORTS = {
  group: ['.*/**/api', '.*/**/store'],
  message: 'The design system takes data as props, not from the API or store.',
};

const NON_TEXT_ELEMENT =
  'JSXElement[openingElement.name.name!=/Text$|^Figure$/]';
const RAW_TEXT = {
  selector: `${NON_TEXT_ELEMENT} > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type='Literal'])`,
  message: 'A phone cannot render text outside <Text>, though the preview can.',
};

const INLINE_RENDER_ITEM = {
  selector:
    'JSXOpeningElement[name.name="QueryList"] > JSXAttribute[name.name="renderItem"] > * > :function',
  message:
    'An inline renderItem renders every row each time. Use useCallback or a top-level function.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [ROOT_ICON_IMPORT, ROOT_ZOD_IMPORT],
        patterns: [DEV_IMPORTS, ...patterns],
      },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/build/',
    '/coverage/',
    '/playwright-report/',
    '/src/api/generated/',
    '/src/screens/setup/regions.gen.ts',
  ],
  rules: {
    'no-empty': 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { 'no-undef': 'off', 'no-unused-vars': 'off' },
    },
    {
      files: ['*.{ts,tsx,mts}'],
      excludedFiles: TEST_FILES,
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    { files: ['src/**'], rules: restrictImports(NATIVE_IMPORTS) },
    {
      files: ['src/**'],
      rules: {
        'no-restricted-syntax': ['error', RAW_TEXT, INLINE_RENDER_ITEM],
      },
    },
    {
      files: ['src/{api,services,store}/**'],
      rules: restrictImports(NATIVE_IMPORTS, SCREEN_IMPORTS),
    },
    {
      files: ['src/{components,theme}/**'],
      rules: restrictImports(NATIVE_IMPORTS, SCREEN_IMPORTS, DATA_IMPORTS),
    },
    { files: ['src/native/**'], rules: restrictImports(SCREEN_IMPORTS) },
    {
      files: ['src/**/__tests__/**', 'src/test-utils/**'],
      env: { jest: true },
      rules: { 'jest/expect-expect': 'error' },
    },
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
    // These rules assume Jest's expect(), not Playwright's.
    { files: ['e2e/**'], rules: { 'jest/valid-expect': 'off' } },
  ],
};
