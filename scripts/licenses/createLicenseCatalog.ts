import { compact, sortBy, uniq, uniqBy } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { LicenseCatalog, LicensedPackage } from '../../src/types/licenses';

type PackageManifest = Omit<LicensedPackage, 'paragraphIndexes'>;

const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

/** These packages are published without a license file, under React Native's notice and terms. */
const META_PACKAGE_NAME = /^(@react-native\/|metro-)/;
const META_LICENSE_PATH = 'node_modules/react-native/LICENSE';

/** This license requires a copy of its terms, and a package's file may only link to them. */
const APACHE_LICENSE_PATH = 'scripts/licenses/Apache-2.0.txt';

export function createLicenseCatalog(packageDirectories: string[]): LicenseCatalog {
  const packages = sortBy(
    uniqBy(packageDirectories.map(readPackage), ({ name, version }) => `${name}@${version}`),
    ['name', 'version'],
  );
  const distinctParagraphs = uniq(packages.flatMap(({ paragraphs }) => paragraphs));
  return {
    packages: packages.map(({ paragraphs, ...manifest }) => ({
      ...manifest,
      paragraphIndexes: paragraphs.map(paragraph => distinctParagraphs.indexOf(paragraph)),
    })),
    paragraphs: distinctParagraphs,
  };
}

function readPackage(directory: string): PackageManifest & { paragraphs: string[] } {
  const { name, version, license }: PackageManifest = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const filePaths = META_PACKAGE_NAME.test(name)
    ? [META_LICENSE_PATH]
    : findLicenseFiles(directory);
  if (!license || filePaths.length === 0) {
    throw new Error(`The package in directory=${directory} lacks a license field or file.`);
  }
  if (license === 'Apache-2.0') {
    filePaths.push(APACHE_LICENSE_PATH);
  }
  return { name, version, license, paragraphs: filePaths.flatMap(readParagraphs) };
}

function findLicenseFiles(directory: string): string[] {
  return readdirSync(directory)
    .filter(fileName => LICENSE_FILE_NAME.test(fileName))
    .sort()
    .map(fileName => path.join(directory, fileName));
}

/** Removes rules and joins wrapped lines, so that the text reflows and equal terms compare equal. */
function readParagraphs(filePath: string): string[] {
  const paragraphs = readFileSync(filePath, 'utf8')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n|\n(?=Copyright )/);
  return compact(paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim()));
}
