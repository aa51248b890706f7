import { at } from 'es-toolkit';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLicenseCatalog } from '../../scripts/licenses/createLicenseCatalog';
import { getPackageDirectory } from '../../scripts/licenses/findShippedPackages';

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'licenses-'));
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

function createPackage(name, files, license = 'MIT') {
  const directory = mkdtempSync(path.join(rootDirectory, 'package-'));
  const manifest = JSON.stringify({ name, version: '1.0.0', license });
  for (const [fileName, text] of Object.entries({ ...files, 'package.json': manifest })) {
    writeFileSync(path.join(directory, fileName), text);
  }
  return directory;
}

function readLicenseParagraphs(directory) {
  const { packages, paragraphs } = createLicenseCatalog([directory]);
  return at(paragraphs, packages[0].paragraphIndexes);
}

test.each([
  ['/node_modules/axios/lib/axios.js', 'node_modules/axios'],
  ['/node_modules/@babel/runtime/index.js', 'node_modules/@babel/runtime'],
  ['/node_modules/@a/b/node_modules/c/index.js', 'node_modules/@a/b/node_modules/c'],
  ['/src/theme/index.ts', undefined],
])('attributes %s to %s', (sourcePath, expectedDirectory) => {
  expect(getPackageDirectory(sourcePath)).toBe(expectedDirectory);
});

test('stores terms once when they differ only in line wrapping', () => {
  const directories = [
    createPackage('a', { LICENSE: 'Copyright A\n\nPermission is\ngranted.\n' }),
    createPackage('b', { 'license.md': 'Copyright B\r\n\r\nPermission\r\nis granted.' }),
  ];

  const { paragraphs } = createLicenseCatalog(directories);

  expect(paragraphs).toEqual(['Copyright A', 'Permission is granted.', 'Copyright B']);
});

test('lists two copies of one version once', () => {
  const directories = [createPackage('a', { LICENSE: 'A' }), createPackage('a', { LICENSE: 'A' })];

  expect(createLicenseCatalog(directories).packages).toHaveLength(1);
});

test("includes a package's NOTICE file", () => {
  const directory = createPackage('a', { LICENSE: 'Terms', NOTICE: 'Derived from B' });

  expect(readLicenseParagraphs(directory)).toEqual(['Terms', 'Derived from B']);
});

test('adds the full terms to an Apache notice', () => {
  const directory = createPackage('a', { LICENSE: 'Copyright A' }, 'Apache-2.0');

  expect(readLicenseParagraphs(directory)).toContain('END OF TERMS AND CONDITIONS');
});

test('rejects a package without a license file', () => {
  const directory = createPackage('a', {});

  expect(() => createLicenseCatalog([directory])).toThrow(`directory=${directory}`);
});
