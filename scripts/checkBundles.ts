/**
 * Fails if a phone bundle contains a module from dev/.
 * Usage: tsx scripts/checkBundles.ts <output directory of `expo export --source-maps`>
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
/** Source paths are relative to the project root and start with a slash. */
const DEV_DIRECTORY = '/dev/';
const REQUIRED_SOURCE = '/src/lib/platform/deviceServices.ts';

function listSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sources = listSources(path.join(outputDirectory, '_expo/static/js', platform));
  // Without this, a missing source map or another path format would pass the check.
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${REQUIRED_SOURCE}.`);
  }
  const devSources = sources.filter((source) => source.startsWith(DEV_DIRECTORY));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const outputDirectory = process.argv[2];
if (!outputDirectory) throw new Error('The outputDirectory argument is missing.');
PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
