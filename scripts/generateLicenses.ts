import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { createLicenseCatalog } from './licenses/createLicenseCatalog';
import { findShippedPackages } from './licenses/findShippedPackages';

const OUTPUT_PATH = 'src/licenses/catalog.json';

async function writeLicenseCatalog(): Promise<void> {
  const catalog = createLicenseCatalog(findShippedPackages());
  const json = await format(JSON.stringify(catalog), {
    ...(await resolveConfig(OUTPUT_PATH)),
    filepath: OUTPUT_PATH,
  });
  writeFileSync(OUTPUT_PATH, json);
  console.log(
    `${OUTPUT_PATH}: ${catalog.packages.length} packages, ${Buffer.byteLength(json)} bytes`,
  );
}

void writeLicenseCatalog();
