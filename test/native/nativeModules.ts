import assert from 'node:assert/strict';
import path from 'node:path';
import { listFiles, OUTPUT_DIRECTORY, readText, runCommand } from './commands';

export function checkAutolinking() {
  const { project, dependencies } = JSON.parse(runCommand('npx', ['react-native', 'config']));
  for (const platform of ['android', 'ios']) {
    assert(project[platform], `The ${platform} project was not found`);
    for (const name of Object.keys(dependencies))
      assert(dependencies[name].platforms[platform], `${name} is not autolinked on ${platform}`);
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} native packages on both platforms`);
}

function readGeneratedFile(fileName: string): string {
  return readText(listFiles(OUTPUT_DIRECTORY, new RegExp(`/${fileName}$`))[0]);
}

function assertImplemented(sourcePath: string, signatures: string[]) {
  const removeWhitespace = (text: string) => text.replace(/\s/g, '');
  const source = removeWhitespace(readText(sourcePath));
  assert(signatures.length > 0, `Codegen produced no method for ${sourcePath}`);
  for (const signature of signatures)
    assert(source.includes(removeWhitespace(signature)), `${sourcePath} does not implement ${signature}`);
}

function listObjectiveCSignatures(moduleName: string): string[] {
  const header = readGeneratedFile('RaftersSpec/RaftersSpec.h');
  const [protocol] = new RegExp(`@protocol ${moduleName}Spec.*?@end`, 's').exec(header)!;
  return protocol.match(/- \(void\)[^;]+/g) ?? [];
}

function listKotlinSignatures(moduleName: string): string[] {
  const methods = readGeneratedFile(`${moduleName}Spec.java`).matchAll(/abstract void (\w+)\((.*)\)/g);
  return [...methods].map(
    ([, name, parameters]) => `override fun ${name}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`,
  );
}

/** Compares the text of the app's own modules with the signatures that codegen derives from their specs. */
export function checkTurboModules() {
  const script = path.resolve('node_modules/react-native/scripts/generate-codegen-artifacts.js');
  runCommand('node', [script, '-p', '.', '-t', 'all', '-o', path.join(OUTPUT_DIRECTORY, 'codegen')]);

  const { modulesProvider } = JSON.parse(readText('mobile/package.json')).codegenConfig.ios;
  for (const [moduleName, className] of Object.entries(modulesProvider))
    assertImplemented(`mobile/ios/Rafters/${className}.mm`, listObjectiveCSignatures(moduleName));
  assertImplemented(
    'mobile/android/app/src/main/java/app/rafters/league/BillingModule.kt',
    listKotlinSignatures('NativeBilling'),
  );
  console.log("Codegen: all specs parse, and the app's modules declare every generated method");
}
