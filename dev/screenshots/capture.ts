/** npm run screenshots -- [feature…] [--name text] [--variant light,dark] [--scale 2] */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { writeContactSheet, writeImage, writeIndex, writeOverviews } from './contact-sheets';
import { startPreviewSession } from './preview-session';
import { runScenario, type ScenarioOptions } from './run-scenario';
import type { Scenario } from './scenario';
import { DEFAULT_VARIANT_NAMES, parseVariantNames } from './variants';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

type RunOptions = Omit<ScenarioOptions, 'saveCapture' | 'saveFailure'>;

function toFileName(name: string): string {
  return `${name.toLowerCase().replace(/[^a-z0-9]+/g, '-')}.png`;
}

async function loadScenarios(
  requestedFeatures: string[],
  nameFilter: string,
): Promise<Map<string, Scenario[]>> {
  const features = readdirSync(SCENARIO_DIRECTORY)
    .filter((file) => file.endsWith('.ts'))
    .map((file) => path.basename(file, '.ts'));
  const scenariosByFeature = new Map<string, Scenario[]>();
  for (const feature of requestedFeatures.length > 0 ? requestedFeatures : features) {
    if (!features.includes(feature)) {
      throw new Error(`feature must be one of ${features.join(', ')}, received "${feature}"`);
    }
    const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, `${feature}.ts`));
    const { scenarios } = (await import(fileUrl.href)) as { scenarios: Scenario[] };
    const matches = scenarios.filter(({ name }) => name.includes(nameFilter));
    if (matches.length > 0) scenariosByFeature.set(feature, matches);
  }
  if (scenariosByFeature.size === 0) throw new Error(`No scenario matches --name "${nameFilter}"`);
  return scenariosByFeature;
}

/** Runs every scenario, also after a failure. Returns the number of failures. */
async function captureFeature(
  feature: string,
  scenarios: Scenario[],
  options: RunOptions,
): Promise<number> {
  const directory = path.join(OUTPUT_DIRECTORY, feature);
  const overviewImages: Buffer[] = [];
  let failureCount = 0;

  async function saveCapture(name: string, images: Buffer[]): Promise<void> {
    const fileName = toFileName(name);
    for (const [index, image] of images.entries()) {
      await writeImage(path.join(directory, String(options.variantNames[index]), fileName), image);
    }
    await writeContactSheet(path.join(directory, fileName), images);
    overviewImages.push(...images.slice(0, 1));
    console.log(path.join(directory, fileName));
  }

  for (const scenario of scenarios) {
    const failurePath = path.join(directory, `_failure-${toFileName(scenario.name)}`);
    const saveFailure = (image: Buffer): Promise<void> => writeImage(failurePath, image);
    try {
      await runScenario(scenario, { ...options, saveCapture, saveFailure });
    } catch (error) {
      failureCount += 1;
      console.error(`Scenario "${scenario.name}" failed at the screen in ${failurePath}\n`, error);
    }
  }
  await writeOverviews(directory, overviewImages);
  return failureCount;
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      name: { type: 'string', default: '' },
      variant: { type: 'string', default: DEFAULT_VARIANT_NAMES.join(',') },
      scale: { type: 'string', default: '1' },
    },
  });
  const variantNames = parseVariantNames(values.variant);
  const scenariosByFeature = await loadScenarios(positionals, values.name);
  const session = await startPreviewSession();
  const options = { ...session, variantNames, deviceScaleFactor: Number(values.scale) };

  for (const [feature, scenarios] of scenariosByFeature) {
    if ((await captureFeature(feature, scenarios, options)) > 0) process.exitCode = 1;
  }
  await session.close();
  await writeIndex(OUTPUT_DIRECTORY);
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
