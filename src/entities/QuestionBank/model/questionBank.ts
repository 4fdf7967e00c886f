import {getParentId} from '../lib/getParentId';
import type {BankAssetReader, Catalog, Passage, StudyAsset, TextAsset} from './bank.types';
import {type Question, questionSchema} from './questionSchema';

/** Lists each question id under its section, its chapter and its book. */
function groupByAncestor(questionIds: readonly string[]): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const questionId of questionIds) {
    const sectionId = getParentId(questionId);
    const chapterId = getParentId(sectionId);
    for (const ancestorId of [sectionId, chapterId, getParentId(chapterId)]) {
      const group = groups.get(ancestorId) ?? [];
      group.push(questionId);
      groups.set(ancestorId, group);
    }
  }
  return groups;
}

/** Reads the bundled questions and text one chapter at a time, and skips invalid questions. */
export class QuestionBank {
  private readonly validQuestionsByChapter = new Map<string, Question[]>();
  private questionIdsByAncestor?: Map<string, string[]>;

  constructor(
    private readonly readAsset: BankAssetReader,
    private readonly onInvalidQuestion: (detail: string) => void,
  ) {}

  getCatalog(): Catalog {
    return this.readAsset('catalog') as Catalog;
  }

  /** Lists every entry without loading it, so `getQuestion` can still reject one. */
  getQuestionIds(): readonly string[] {
    return this.readAsset('questionIds') as string[];
  }

  /** The part of `getQuestionIds` inside the book, chapter or section `ancestorId`. */
  getQuestionIdsIn(ancestorId: string): readonly string[] {
    this.questionIdsByAncestor ??= groupByAncestor(this.getQuestionIds());
    return this.questionIdsByAncestor.get(ancestorId) ?? [];
  }

  getQuestion(questionId: string): Question | undefined {
    return this.getSectionQuestions(getParentId(questionId)).find(({id}) => id === questionId);
  }

  getSectionQuestions(sectionId: string): Question[] {
    return this.loadValidQuestions(getParentId(sectionId)).filter(
      question => question.sectionId === sectionId,
    );
  }

  getSummary(sectionId: string): string | undefined {
    return this.getChapterSummaries(getParentId(sectionId))?.[sectionId];
  }

  getChapterSummaries(chapterId: string): StudyAsset['summaries'] | undefined {
    return this.readStudyAsset(chapterId)?.summaries;
  }

  getPassage(sectionId: string): Passage | undefined {
    return this.getChapterPassages(getParentId(sectionId))?.[sectionId];
  }

  getChapterPassages(chapterId: string): TextAsset | undefined {
    return this.readAsset(`text-${chapterId}`) as TextAsset | undefined;
  }

  /** Loads only as many chapters as it takes to find `minimumCount` valid questions. */
  hasValidQuestions(minimumCount: number): boolean {
    let validCount = 0;
    for (const questionId of this.getQuestionIds()) {
      validCount += this.getQuestion(questionId) ? 1 : 0;
      if (validCount >= minimumCount) {
        return true;
      }
    }
    return false;
  }

  private readStudyAsset(chapterId: string): StudyAsset | undefined {
    return this.readAsset(`study-${chapterId}`) as StudyAsset | undefined;
  }

  private loadValidQuestions(chapterId: string): Question[] {
    let questions = this.validQuestionsByChapter.get(chapterId);
    if (!questions) {
      const entries = this.readStudyAsset(chapterId)?.questions ?? [];
      questions = entries.filter((entry, index) => {
        const {error} = questionSchema.safeParse(entry);
        if (error) {
          const fields = error.issues.map(({path}) => path.join('.')).join(', ');
          this.onInvalidQuestion(`${chapterId}[${index}]: ${fields}`);
        }
        return !error;
      });
      this.validQuestionsByChapter.set(chapterId, questions);
    }
    return questions;
  }
}
