import type { ProjectCount, ProjectFilter, ProjectSearch } from '../api/schemas/project.ts';
import type { Database } from '../core/database.ts';
import type { Viewer } from '../domain/model.ts';
import { listCorrectableWords, replaceWords } from '../domain/typos.ts';
import type { Page } from '../repositories/pagination.ts';
import {
  countMatchingProjects,
  findProjectPage,
  type ProjectSearchRow,
} from '../repositories/projectSearch.ts';
import { findCorrections, findUnknownWords } from '../repositories/searchTerms.ts';
import type { ServiceContext } from './context.ts';

export interface SearchResult extends Page<ProjectSearchRow> {
  correctedQuery: string | null;
}

const MAX_PROJECT_COUNT = 100;
const MAX_CORRECTED_WORDS = 3;

/** Looks for a typo only after the text as typed finds nothing, which keeps the common case to one query. */
export async function searchProjects(
  { database, clock }: ServiceContext,
  viewer: Viewer,
  { q, sort, cursor, ...filter }: ProjectSearch,
): Promise<SearchResult> {
  const criteria = { ...filter, viewer, now: clock.getNow(), texts: q ? [q] : [] };
  const page = await findProjectPage(database, criteria, { sort, cursor });
  const texts = q && page.items.length === 0 ? await listCorrectedTexts(database, q, criteria.now) : [];
  const [correctedQuery] = texts;
  if (correctedQuery === undefined) return { ...page, correctedQuery: null };

  return { ...(await findProjectPage(database, { ...criteria, texts }, { sort, cursor })), correctedQuery };
}

export async function countProjects(
  { database, clock }: ServiceContext,
  viewer: Viewer,
  { q, ...filter }: ProjectFilter,
): Promise<ProjectCount> {
  const criteria = { ...filter, viewer, now: clock.getNow(), texts: q ? [q] : [] };
  let count = await countMatchingProjects(database, criteria, MAX_PROJECT_COUNT + 1);
  const texts = q && count === 0 ? await listCorrectedTexts(database, q, criteria.now) : [];
  if (texts.length > 0)
    count = await countMatchingProjects(database, { ...criteria, texts }, MAX_PROJECT_COUNT + 1);

  return { count: Math.min(count, MAX_PROJECT_COUNT), isCapped: count > MAX_PROJECT_COUNT };
}

/** Lists what `text` may have meant, the likeliest first. Empty when it has no typo or one has no correction. */
async function listCorrectedTexts(database: Database, text: string, now: Date): Promise<string[]> {
  const unknownWords = await findUnknownWords(database, listCorrectableWords(text), now);
  if (unknownWords.length === 0 || unknownWords.length > MAX_CORRECTED_WORDS) return [];

  const otherText = replaceWords(text, (word) =>
    unknownWords.some((unknown) => unknown.word === word) ? '' : undefined,
  );
  const correctionsByWord = new Map<string, string[]>();
  for (const { word, term } of unknownWords) {
    const corrections = await findCorrections(database, { term, otherText, now });
    if (corrections.length === 0) return [];
    correctionsByWord.set(word, corrections);
  }

  const textCount = Math.max(...Array.from(correctionsByWord.values(), ({ length }) => length));
  return Array.from({ length: textCount }, (_, index) =>
    replaceWords(text, (word) => correctionsByWord.get(word)?.[index] ?? correctionsByWord.get(word)?.[0]),
  );
}
