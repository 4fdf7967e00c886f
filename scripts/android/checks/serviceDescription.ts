import {disclosure} from '../../../src/shared/config/i18n/he/disclosure';
import {subtractList} from '../subtractList';
import {readStringResource} from '../xml';

export function checkServiceDescription(): string[] {
  const paragraphs = readStringResource('service_description').split('\\n\\n');
  const expectedParagraphs = [
    disclosure.intro,
    ...Object.values(disclosure.points).map(({title, body}) => `${title}: ${body}`),
  ];
  return [
    ...subtractList(expectedParagraphs, paragraphs).map(
      paragraph => `service_description lacks this paragraph of the disclosure: ${paragraph}`,
    ),
    ...subtractList(paragraphs, expectedParagraphs).map(
      paragraph => `The disclosure lacks this paragraph of service_description: ${paragraph}`,
    ),
  ];
}
