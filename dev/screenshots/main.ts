import { mkdir } from 'node:fs/promises';
import { importModules } from '../../test/support/importModules';
import { captureSheet } from './captureSheet';
import { startDemoBrowser } from './demoBrowser';
import type { SceneContext } from './scene';

// Usage: npm run screenshots -- [part of "file/exportedFunction"]...
const scenes = await importModules<(context: SceneContext) => Promise<void>>(
  new URL('scenes/', import.meta.url),
  process.argv.slice(2),
);
const demoBrowser = await startDemoBrowser();

for (const { fileName, exportName, value: runScene } of scenes) {
  const outputDirectory = `screenshots/${fileName}`;
  await mkdir(outputDirectory, { recursive: true });
  try {
    await runScene({
      ...demoBrowser,
      async captureScreen(page, name) {
        await captureSheet(page, `${outputDirectory}/${name}.png`);
        const [pageError] = await page.pageErrors();
        if (pageError) throw pageError;
        console.log(`${outputDirectory}/${name}.png`);
      },
    });
  } catch (error) {
    console.error(`Scene ${fileName}/${exportName} failed:`, error);
    await demoBrowser
      .listPages()
      .at(-1)
      ?.screenshot({ path: `${outputDirectory}/failed-${exportName}.png` });
    process.exitCode = 1;
  }
  await Promise.all(demoBrowser.listPages().map(page => page.close()));
}
await demoBrowser.stop();
