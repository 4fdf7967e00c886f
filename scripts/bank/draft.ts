import {getCorpusSection} from '../corpus/corpusStore';
import type {ChapterKey} from '../corpus/manifest';
import type {CorpusChapter} from '../corpus/parseChapter';
import {computeShortHash} from '../lib/hash';
import {locateEvidence, resolveEvidence} from './evidence';
import {
  type BareQuestion,
  DEFECTS,
  type SourceChapter,
  type SourceQuestion,
  type SpoiledQuestion,
} from './source.types';

// A draft is the plain-text form in which a chapter is written and corrected; see docs/content.md.

export interface CompiledDraft {
  chapter: SourceChapter;
  spoiled: SpoiledQuestion[];
  errors: string[];
}

const QUESTION_HEADER = /^(\d+)(?::(\w+))? +(.+)/;

function readFields(block: string, marker: string): string[] {
  return block
    .split('\n')
    .filter(line => line.startsWith(`${marker} `))
    .map(line => line.slice(2).trim());
}

function readField(block: string, marker: string): string {
  const [value, ...others] = readFields(block, marker);
  if (value === undefined || others.length > 0) {
    throw new Error(`expected exactly one line that starts with "${marker} "`);
  }
  return value;
}

/** The right option's position depends only on `id`, so it survives edits. */
export function deriveCorrectIndex(id: string): number {
  return parseInt(computeShortHash(id), 16) % 4;
}

function parseBareQuestion(id: string, text: string, block: string): BareQuestion {
  const options = readFields(block, '-');
  const correctIndex = deriveCorrectIndex(id);
  options.splice(correctIndex, 0, readField(block, '+'));
  return {id, text: text.trim(), options, correctIndex};
}

export function compileDraft(key: ChapterKey, draft: string, corpus: CorpusChapter): CompiledDraft {
  const spoiled: SpoiledQuestion[] = [];
  const errors: string[] = [];
  const sections = draft
    .replace(/^\ufeff/, '')
    .split(/^## /m)
    .slice(1)
    .map(sectionBlock => {
      const [header = '', ...questionBlocks] = sectionBlock.split(/^\? /m);
      const {number, title, paragraphs} = getCorpusSection(corpus, parseInt(header, 10));
      const questions: SourceQuestion[] = [];
      for (const block of questionBlocks) {
        const [, ordinal, defectName, text = ''] = QUESTION_HEADER.exec(block) ?? [];
        const id = `${key.book}-${key.chapter}-${number}-${ordinal}`;
        const defect = DEFECTS.find(name => name === defectName);
        try {
          if (!ordinal || defect !== defectName) {
            throw new Error(`expected "? NUMBER[:${DEFECTS.join('|')}] TEXT"`);
          }
          const question = parseBareQuestion(id, text, block);
          if (defect) {
            spoiled.push({...question, section: number, defect});
          } else {
            const evidence = locateEvidence(paragraphs, readField(block, '>'));
            questions.push({...question, explanation: readField(block, '!'), evidence});
          }
        } catch (error) {
          errors.push(`${id}: ${(error as Error).message}`);
        }
      }
      const summary = header.replace(/^.*/, '').replace(/\s+/g, ' ').trim();
      return {number, title, summary, questions};
    });
  return {chapter: {...key, title: corpus.title, sections}, spoiled, errors};
}

function formatBareQuestion(question: BareQuestion, suffix = ''): string[] {
  return [
    '',
    `? ${question.id.split('-').at(-1)}${suffix} ${question.text}`,
    ...question.options.map(
      (option, index) => `${index === question.correctIndex ? '+' : '-'} ${option}`,
    ),
  ];
}

/** The inverse of `compileDraft`. The output quotes the book, so it must not be committed. */
export function formatDraft(
  chapter: SourceChapter,
  spoiled: SpoiledQuestion[],
  corpus: CorpusChapter,
): string {
  const lines = chapter.sections.flatMap(section => [
    `## ${section.number}`,
    section.summary,
    ...section.questions.flatMap(question => [
      ...formatBareQuestion(question),
      `! ${question.explanation}`,
      `> ${resolveEvidence(getCorpusSection(corpus, section.number).paragraphs, question).replace(/\.\.\.|…/g, '.')}`,
    ]),
    ...spoiled
      .filter(question => question.section === section.number)
      .flatMap(question => formatBareQuestion(question, `:${question.defect}`)),
    '',
  ]);
  return lines.join('\n');
}
