import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {runCommand} from '../../scripts/lib/runCommand';
import {playScenario} from './playScenario';
import {type Scenario, scenarioSchema} from './scenarioSchema';

function readScenarios(file: string): Scenario[] {
  try {
    return z.array(scenarioSchema).parse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
  } catch (error) {
    throw new Error(`${file}: ${error instanceof z.ZodError ? z.prettifyError(error) : error}`);
  }
}

runCommand(async () => {
  const files = process.argv.slice(2);
  if (files.length === 0) {
    throw new Error('Usage: npm run --silent replay -- FILE...');
  }
  const scenarios = files.flatMap(readScenarios);
  let failedCount = 0;
  for (const scenario of scenarios) {
    const failures = await playScenario(scenario);
    if (failures.length > 0) {
      failedCount += 1;
      console.log([`FAIL ${scenario.name}`, ...failures].join('\n  '));
    }
  }
  console.log(`${scenarios.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
});
