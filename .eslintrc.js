const {readdirSync} = require('node:fs');

const SCREEN_AREAS = readdirSync(`${__dirname}/src/screens`);

// These Tailwind classes work in the browser preview and do nothing on a phone.
const WEB_ONLY_CLASS =
  '/(^| )(grid|fixed|truncate|(space|divide|ring|bg-gradient)-[^ ]+)( |$)/';

// The TypeScript variant of the rule adds to the restrictions on src/**; the core rule would replace them.
function forbidScreenImports(group) {
  const message = 'Move what two areas share to src/components or src/hooks.';
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {patterns: [{group, message}]},
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'server/', 'test-results/', 'src/api/schema.d.ts'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'no-console': 'error',
    // Styles that depend on the theme or the text scale are computed inline.
    'react-native/no-inline-styles': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'document',
          'localStorage',
          'window',
        ],
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'react-native',
                importNames: ['Alert', 'SafeAreaView', 'Text'],
                message: 'Use the component in src/components.',
              },
              {
                name: 'lucide-react-native',
                message: 'Import lucide-react-native/icons/<name>.',
              },
            ],
            patterns: ['**/dev/**'],
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: `JSXAttribute[name.name="className"] Literal[value=${WEB_ONLY_CLASS}]`,
            message: 'This class has no effect on a phone.',
          },
          {
            selector: `JSXAttribute[name.name="className"] TemplateElement[value.raw=${WEB_ONLY_CLASS}]`,
            message: 'This class has no effect on a phone.',
          },
          {
            selector:
              'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
            message: 'NativeWind drops a style function; use an active: class.',
          },
          {
            selector:
              'JSXOpeningElement[name.object.name="Animated"] > JSXAttribute[name.name="className"]',
            message: 'Animated components ignore className; use style.',
          },
        ],
      },
    },
    {
      files: ['src/components/**', 'src/hooks/**'],
      rules: forbidScreenImports(['**/screens/**']),
    },
    {
      files: ['src/screens/**'],
      rules: forbidScreenImports(
        SCREEN_AREAS.flatMap(area => [`../${area}/**`, `../../${area}/**`]),
      ),
    },
    {files: ['jest/**'], env: {jest: true}},
    {files: ['dev/preview/**', 'e2e/**'], env: {browser: true}},
    {files: ['e2e/benchmark/**'], rules: {'no-console': 'off'}},
    {
      files: ['scripts/**'],
      env: {node: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
      rules: {'no-console': 'off'},
    },
  ],
};
