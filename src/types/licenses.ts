export interface LicensedPackage {
  name: string;
  version: string;
  /** An SPDX expression. */
  license: string;
  /** The package's notices and license text, as indexes into `LicenseCatalog.paragraphs`. */
  paragraphIndexes: number[];
}

export interface LicenseCatalog {
  packages: LicensedPackage[];
  /** Each distinct paragraph occurs once, because most packages share their license terms. */
  paragraphs: string[];
}
