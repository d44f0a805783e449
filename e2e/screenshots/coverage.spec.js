const fs = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('../../dev/stack/settings');
const { expect, test } = require('../support/phone');

const findNames = (directory, fileSuffix, pattern) =>
  fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter(fileName => fileName.endsWith(fileSuffix))
    .map(fileName => fs.readFileSync(path.join(ROOT_DIRECTORY, directory, fileName), 'utf8'))
    .flatMap(source => [...source.matchAll(pattern)].map(match => match[1]));

test('every registered route has a screenshot', () => {
  const routes = findNames('src/features', 'routes.js', /(\w+): \{\s+screen:/g);

  const capturedRoutes = findNames('e2e/screenshots', '.spec.js', /captureScreen\('(\w+)'/g);

  expect(routes).toContain('Home');
  expect(routes.filter(route => !capturedRoutes.includes(route))).toEqual([]);
});
