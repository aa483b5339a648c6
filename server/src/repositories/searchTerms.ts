import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../core/database.ts';
import { buildTypoPattern } from '../domain/typos.ts';

const CANDIDATE_COUNT = 10;
const CORRECTION_COUNT = 5;
const MAX_COUNTED_PROJECTS = 20;

export interface UnknownWord {
  word: string;
  /** The word as the index would hold it. */
  term: string;
}

/** Gives a tsquery that matches any of `texts`. Null when there is none. */
export async function resolveTextQuery(
  database: Database,
  texts: string[],
): Promise<RawBuilder<unknown> | null> {
  if (texts.length === 0) return null;
  const queries = texts.map((text) => sql`build_search_query(${text})`);
  const tsquery = sql`(${sql.join(queries, sql` || `)})`;
  // Expanding costs a round trip, which pays only when the index must intersect several words.
  if (!texts.some((text) => /[\s-]/.test(text))) return tsquery;

  const { rows } = await sql<{
    query: string | null;
  }>`select expand_search_prefixes(${tsquery}) as query`.execute(database);
  return sql`${rows[0]?.query}::tsquery`;
}

/** Selects the words that start no word of an open project. */
export async function findUnknownWords(
  database: Database,
  words: string[],
  now: Date,
): Promise<UnknownWord[]> {
  const { rows } = await sql<UnknownWord>`
    select word, fold_search_text(word) as term
    from unnest(${words}::text[]) as word, build_search_query(word) as query
    where ${buildMatchCount(now)} = 0
  `.execute(database);
  return rows;
}

/**
 * Lists the words that `term` is one typo away from, or failing that, the words that it would start.
 * Each occurs in an open project that also matches `otherText`; the most common comes first.
 */
export async function findCorrections(
  database: Database,
  { term, otherText, now }: { term: string; otherText: string; now: Date },
): Promise<string[]> {
  const pattern = buildTypoPattern(term);
  const { rows } = await sql<{ spelling: string; isWholeWord: boolean }>`
    with candidates as materialized (
      select spelling, term ~ ${`^${pattern}$`} as is_whole_word,
        build_search_query(term || ' ' || ${otherText}) as query
      from search_terms
      where list_typo_keys(term) && list_typo_keys(${term}::text collate "C") and term ~ ${`^${pattern}`}
      order by is_whole_word desc, char_length(term), term
      limit ${sql.lit(CANDIDATE_COUNT)}
    )
    select spelling, is_whole_word
    from candidates, lateral ${buildMatchCount(now)} as usage (project_count)
    where project_count > 0
    order by is_whole_word desc, project_count desc, char_length(spelling) desc, spelling
    limit ${sql.lit(CORRECTION_COUNT)}
  `.execute(database);
  return rows.filter((row) => row.isWholeWord === rows[0]?.isWholeWord).map((row) => row.spelling);
}

/** Counts, up to a limit, the open projects that match the `query` column in scope. */
function buildMatchCount(now: Date): RawBuilder<number> {
  return sql`(
    select count(*) from (
      select from projects where state = 'published' and closes_at > ${now} and search_vector @@ query
      limit ${sql.lit(MAX_COUNTED_PROJECTS)}
    ) as matches
  )`;
}
