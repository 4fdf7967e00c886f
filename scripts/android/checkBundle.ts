import {runCommand} from '../lib/runCommand';
import {buildBundle} from './buildBundle';

const FORBIDDEN_DIRECTORIES = ['dev/', 'test/', 'node_modules/react-native-web/'];

runCommand(() => {
  const {bytecodeBytes, sourceFiles} = buildBundle();
  if (!sourceFiles.includes('index.js')) {
    throw new Error(
      'sourceFiles lacks index.js, so its paths are not relative to the project root.',
    );
  }
  const forbiddenFiles = sourceFiles.filter(file =>
    FORBIDDEN_DIRECTORIES.some(directory => file.startsWith(directory)),
  );
  if (forbiddenFiles.length > 0) {
    throw new Error(`The release bundle contains development files:\n${forbiddenFiles.join('\n')}`);
  }
  const megabytes = (bytecodeBytes / 1e6).toFixed(1);
  console.log(`Release bundle: ${sourceFiles.length} modules, ${megabytes} MB of Hermes bytecode.`);
});
