import { randomUUID } from 'node:crypto';
import {
  AUTOMATIC_KINDS,
  AUTOMATIC_PROMPTS,
  type ContestRequest,
  type Question,
} from '@rafters/contracts/contests';
import { isEqual } from 'es-toolkit';
import { upsertRows } from '../../database/bulkWrite';
import type { Database } from '../../database/query';
import { deleteOtherQuestions, listQuestions } from './predictionQueries';

type QuestionContent = Omit<Question, 'questionId'>;

/** Replaces the contest's questions. An unchanged question keeps its picks; a changed one is asked anew. */
export async function storeQuestions(
  database: Database,
  contestId: string,
  { automaticKinds, customQuestions }: Extract<ContestRequest, { type: 'season' }>,
): Promise<void> {
  const contents: QuestionContent[] = [
    ...AUTOMATIC_KINDS.filter(kind => automaticKinds.includes(kind)).map(kind => ({
      kind,
      prompt: AUTOMATIC_PROMPTS[kind],
      options: [],
    })),
    ...customQuestions.map(question => ({ kind: 'custom' as const, ...question })),
  ];
  const storedQuestions = await listQuestions(database, contestId);
  const rows = contents.map((content, questionIndex) => {
    const stored = storedQuestions.find(({ questionId, ...storedContent }) =>
      isEqual(storedContent, content),
    );
    return { id: stored?.questionId ?? randomUUID(), contestId, questionIndex, ...content };
  });

  const keptIds = rows.map(row => row.id);
  await deleteOtherQuestions(database, contestId, keptIds);
  await upsertRows(database, 'prediction_questions', ['id'], rows);
}
