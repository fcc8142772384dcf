import { mkdirSync, rmSync } from 'node:fs';
import { OUTPUT_DIRECTORY } from './commands';
import { checkAutolinking, checkTurboModules } from './nativeModules';
import { checkProjectFiles } from './projectFiles';
import { checkApiUrlRequirement, checkReleaseBundle } from './releaseBundles';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
await checkProjectFiles();
checkAutolinking();
checkTurboModules();
checkApiUrlRequirement();
checkReleaseBundle('android');
checkReleaseBundle('ios');
