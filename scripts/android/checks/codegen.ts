import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT, readJson} from '../../lib/files';
import {readImports} from '../kotlinImports';
import {KOTLIN_DIRECTORY, NODE_MODULES_DIRECTORY} from '../paths';
import {subtractList} from '../subtractList';
import {runToolOrThrow, withTemporaryDirectory} from '../tools';

interface CodegenConfig {
  name: string;
  type: string;
  jsSrcsDir: string;
  android: {javaPackageName: string};
}

const {codegenConfig} = readJson<{codegenConfig: CodegenConfig}>(
  path.join(PROJECT_ROOT, 'package.json'),
);
const SPEC_CLASS = `${codegenConfig.android.javaPackageName}.NativeGuardBridgeSpec`;
const MODULE_FILE = path.join(KOTLIN_DIRECTORY, 'bridge/GuardBridgeModule.kt');
const KOTLIN_PRIMITIVES: Record<string, string> = {
  void: 'Unit',
  boolean: 'Boolean',
  double: 'Double',
};

/** Runs the same two codegen steps as React Native's Gradle plugin. */
function generateSpecSource(): string {
  return withTemporaryDirectory(directory => {
    const schemaFile = path.join(directory, 'schema.json');
    runToolOrThrow(process.execPath, [
      path.join(
        NODE_MODULES_DIRECTORY,
        '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      ),
      '--platform=android',
      schemaFile,
      codegenConfig.jsSrcsDir,
    ]);
    runToolOrThrow(process.execPath, [
      path.join(NODE_MODULES_DIRECTORY, 'react-native/scripts/generate-specs-cli.js'),
      '--platform=android',
      `--schemaPath=${schemaFile}`,
      `--outputDir=${directory}`,
      `--libraryName=${codegenConfig.name}`,
      `--libraryType=${codegenConfig.type}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
    return readFileSync(`${path.join(directory, 'java', ...SPEC_CLASS.split('.'))}.java`, 'utf8');
  });
}

function convertJavaType(javaType: string): string {
  if (javaType.startsWith('@Nullable ')) {
    return `${javaType.replace('@Nullable ', '')}?`;
  }
  return KOTLIN_PRIMITIVES[javaType] ?? javaType;
}

/** Returns the spec's abstract methods as Kotlin signatures. */
function listAbstractMethods(javaSource: string): string[] {
  return [...javaSource.matchAll(/public abstract (.+) (\w+)\((.*)\);/g)].map(
    ([, returnType = '', name, parameterList = '']) => {
      const parameters = [...parameterList.matchAll(/((?:@Nullable )?\w+) (\w+)/g)].map(
        ([, type = '', parameterName]) => `${parameterName}: ${convertJavaType(type)}`,
      );
      return `${name}(${parameters.join(', ')}): ${convertJavaType(returnType)}`;
    },
  );
}

function listOverrides(kotlinSource: string): string[] {
  return [...kotlinSource.matchAll(/override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g)].map(
    ([, name, parameterList = '', returnType = 'Unit']) => {
      const parameters = parameterList.match(/\w+: [\w?]+/g) ?? [];
      return `${name}(${parameters.join(', ')}): ${returnType}`;
    },
  );
}

export function checkCodegen(): string[] {
  const specSource = generateSpecSource();
  const moduleSource = readFileSync(MODULE_FILE, 'utf8');
  const abstractMethods = listAbstractMethods(specSource);
  const overrides = subtractList(listOverrides(moduleSource), ['invalidate(): Unit']);
  const emitters = specSource.match(/(?<=protected final void )emit\w+/g) ?? [];
  const calledEmitters = moduleSource.match(/emit\w+(?=\()/g) ?? [];
  return [
    ...subtractList([SPEC_CLASS], readImports(MODULE_FILE)).map(
      name => `The module does not import ${name}.`,
    ),
    ...subtractList(abstractMethods, overrides).map(
      method => `The module does not override ${method}.`,
    ),
    ...subtractList(overrides, abstractMethods).map(
      method => `The spec does not declare ${method}.`,
    ),
    ...subtractList(emitters, calledEmitters).map(name => `The module never calls ${name}.`),
  ];
}
