import {createIntegerSchema} from '../../../shared/lib/integerRange';
import {z} from '../../../shared/lib/zod';

const OPTION_COUNT = 4;

const textSchema = z.string().check(z.regex(/\S/));

export const questionSchema = z.object({
  id: textSchema,
  sectionId: textSchema,
  sectionTitle: z.string(),
  text: textSchema,
  options: z.array(textSchema).check(z.length(OPTION_COUNT)),
  correctIndex: createIntegerSchema({min: 0, max: OPTION_COUNT - 1}),
  explanation: textSchema,
  sourceRef: textSchema,
  /** The book's words at `evidence`; null in a build without the text. */
  sourceExcerpt: z.nullable(z.string()),
  evidence: z.object({paragraph: z.int(), fromWord: z.int(), toWord: z.int()}),
});

export type Question = z.infer<typeof questionSchema>;
