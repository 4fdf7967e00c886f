import {parseArgs} from 'node:util';
import {runCommand} from '../lib/runCommand';
import {checkCodegen} from './checks/codegen';
import {checkDiagnostics, updateBaseline} from './checks/diagnostics';
import {checkFonts} from './checks/fonts';
import {checkLibraryImports} from './checks/libraryImports';
import {checkManifestClasses} from './checks/manifestClasses';
import {checkPermissions} from './checks/permissions';
import {checkResources} from './checks/resources';
import {checkServiceDescription} from './checks/serviceDescription';
import {checkStyle} from './checks/style';

/** Each check returns its problems. */
const CHECKS: Record<string, () => string[]> = {
  ktlint: checkStyle,
  diagnostics: checkDiagnostics,
  'library imports': checkLibraryImports,
  codegen: checkCodegen,
  'manifest classes': checkManifestClasses,
  resources: checkResources,
  fonts: checkFonts,
  permissions: checkPermissions,
  'service description': checkServiceDescription,
};

runCommand(() => {
  const {values} = parseArgs({options: {'update-baseline': {type: 'boolean'}}});
  if (values['update-baseline']) {
    updateBaseline();
  }

  const failedNames: string[] = [];
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    const problems = runCheck();
    console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
    problems.forEach(problem => console.log(`     ${problem}`));
    if (problems.length > 0) {
      failedNames.push(name);
    }
  }
  if (failedNames.length > 0) {
    throw new Error(`Failed checks: ${failedNames.join(', ')}.`);
  }
});
