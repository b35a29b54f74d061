import { removeById, upsertById } from '../../domain/collections';
import { type Interview, splitInterview } from '../../domain/selfCheck';
import type { QuoteFields } from '../../domain/types';
import type { ActionContext } from '../actionContext';

export interface CalculateActions {
  saveQuote: (quoteId: string, fields: QuoteFields) => Promise<void>;
  deleteQuote: (quoteId: string) => Promise<void>;
  saveInterview: (interview: Omit<Interview, 'createdAt'>) => Promise<void>;
  deleteInterview: (interviewId: string) => Promise<void>;
}

export function createCalculateActions({
  commitRecords,
  getTimestamp,
  commitDeletion,
}: ActionContext): CalculateActions {
  return {
    saveQuote: (quoteId, fields) =>
      commitRecords((records) => {
        const createdAt = records.quotes.find(({ id }) => id === quoteId)?.createdAt ?? getTimestamp();
        return { ...records, quotes: upsertById(records.quotes, { ...fields, id: quoteId, createdAt }) };
      }),

    deleteQuote: (quoteId) =>
      commitDeletion((records) => ({ ...records, quotes: removeById(records.quotes, quoteId) })),

    saveInterview: (interview) =>
      commitRecords((records) => {
        const storedResult = records.selfCheckResults.find(({ interviewId }) => interviewId === interview.id);
        const results = splitInterview({
          ...interview,
          createdAt: storedResult?.createdAt ?? getTimestamp(),
        });
        return { ...records, selfCheckResults: results.reduce(upsertById, records.selfCheckResults) };
      }),

    deleteInterview: (interviewId) =>
      commitDeletion((records) => ({
        ...records,
        selfCheckResults: records.selfCheckResults.filter((result) => result.interviewId !== interviewId),
      })),
  };
}
