import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT, writeText} from '../../lib/files';
import {readImports} from '../kotlinImports';
import {formatPath, KOTLIN_DIRECTORY} from '../paths';
import {subtractList} from '../subtractList';
import {runTool, withTemporaryDirectory} from '../tools';

interface Diagnostic {
  file: string;
  lineNumber: number;
  code: string;
  /** The unresolved or overridden name, or the source line for any other diagnostic. */
  subject: string;
  sourceLine: string;
  message: string;
}

/** The diagnostics that follow from a missing type, such as a call of one of its methods. */
const BASELINE_FILE = path.join(__dirname, 'diagnostics-baseline.txt');
const DIAGNOSTIC_PATTERN = /^(.+\.kt):(\d+):\d+: (?:error|warning): \[(\w+)\] (.*)$/gm;
const CODES_WITH_NAME = ['UNRESOLVED_REFERENCE', 'NOTHING_TO_OVERRIDE'];

/** Imports that only a Gradle build can resolve: the SDK, libraries and generated code. */
const UNAVAILABLE_IMPORT_PATTERN =
  /^(androidx?\.|com\.facebook\.react\.|com\.swmansion\.|app\.seyag\.spec\.|app\.seyag\.R$)/;

function parseDiagnostic(match: RegExpMatchArray): Diagnostic {
  const [, relativeFile = '', lineText = '', code = '', message = ''] = match;
  const file = path.resolve(PROJECT_ROOT, relativeFile);
  const lineNumber = Number(lineText);
  const sourceLine = readFileSync(file, 'utf8').split('\n')[lineNumber - 1]?.trim() ?? '';
  const name = CODES_WITH_NAME.includes(code) ? /'(\w+)'/.exec(message)?.[1] : undefined;
  return {file, lineNumber, code, subject: name ?? sourceLine, sourceLine, message};
}

function isUnavailableType({file, code, subject, sourceLine}: Diagnostic): boolean {
  if (code === 'UNRESOLVED_IMPORT') {
    return UNAVAILABLE_IMPORT_PATTERN.test(sourceLine.replace('import ', ''));
  }
  return (
    code === 'UNRESOLVED_REFERENCE' &&
    readImports(file).some(
      name => name.endsWith(`.${subject}`) && UNAVAILABLE_IMPORT_PATTERN.test(name),
    )
  );
}

/** Compiles all of the app's Kotlin without the SDK, and returns what its imports do not explain. */
function collectDiagnostics(): Diagnostic[] {
  const {output} = withTemporaryDirectory(directory =>
    runTool('kotlinc', ['-Xrender-internal-diagnostic-names', '-d', directory, KOTLIN_DIRECTORY]),
  );
  const diagnostics = [...output.matchAll(DIAGNOSTIC_PATTERN)].map(parseDiagnostic);
  if (diagnostics.length === 0) {
    throw new Error(
      `kotlinc did not report the missing SDK, so it did not analyse the sources:\n${output}`,
    );
  }
  return diagnostics.filter(diagnostic => !isUnavailableType(diagnostic));
}

function formatBaselineEntry({file, code, subject}: Diagnostic): string {
  return `${formatPath(file, KOTLIN_DIRECTORY)} ${code} ${subject}`;
}

export function updateBaseline(): void {
  const entries = new Set(collectDiagnostics().map(formatBaselineEntry));
  writeText(BASELINE_FILE, `${[...entries].sort().join('\n')}\n`);
}

export function checkDiagnostics(): string[] {
  const baseline = readFileSync(BASELINE_FILE, 'utf8').trim().split(/\r?\n/);
  const diagnostics = collectDiagnostics();
  return [
    ...diagnostics
      .filter(diagnostic => !baseline.includes(formatBaselineEntry(diagnostic)))
      .map(
        ({file, lineNumber, code, message}) =>
          `${formatPath(file)}:${lineNumber}: [${code}] ${message}`,
      ),
    ...subtractList(baseline, diagnostics.map(formatBaselineEntry)).map(
      entry => `Stale baseline entry: ${entry}`,
    ),
  ];
}
