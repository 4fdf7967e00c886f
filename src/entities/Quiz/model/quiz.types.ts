/** What a quiz is for. Every purpose but 'practice' is a gating quiz. */
export type QuizTarget =
  {purpose: 'unlock'; packageName: string} | {purpose: 'loosen' | 'uninstall' | 'practice'};

export interface QuizItem {
  questionId: string;
  /** Indexes into the question's options, in display order. */
  optionOrder: number[];
  answer: {optionIndex: number; correct: boolean} | null;
}

export interface Quiz {
  startedAt: number;
  items: QuizItem[];
  currentIndex: number;
}
