import {readFileSync} from 'node:fs';
import path from 'node:path';
import {DOMParser, type Element, onWarningStopParsing} from '@xmldom/xmldom';
import {formatPath, RESOURCE_DIRECTORY} from './paths';

/** Returns every element of `xml` in document order. */
export function parseElements(xml: string): Element[] {
  const parser = new DOMParser({onError: onWarningStopParsing});
  return Array.from(parser.parseFromString(xml, 'text/xml').getElementsByTagName('*'));
}

export function readElements(file: string): Element[] {
  try {
    return parseElements(readFileSync(file, 'utf8'));
  } catch (error) {
    throw new Error(`Cannot parse ${formatPath(file)}: ${String(error)}`);
  }
}

export function readStringResource(name: string): string {
  const elements = readElements(path.join(RESOURCE_DIRECTORY, 'values/strings.xml'));
  const text = elements.find(element => element.getAttribute('name') === name)?.textContent;
  if (!text) {
    throw new Error(`strings.xml has no string with name="${name}".`);
  }
  return text;
}
