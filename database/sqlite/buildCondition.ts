import { listSearchTerms } from '@/domain/textSearch';

import type { SqlValue } from './SqlConnection';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** The parameters of each predicate. */
type Predicates = Record<string, SqlValue | SqlValue[] | undefined>;

/** Joins the predicates with AND, leaving out each one whose parameters are undefined. */
export function buildCondition(predicates: Predicates): SqlCondition {
  const entries = Object.entries(predicates).filter(([, parameters]) => parameters !== undefined);

  return {
    sql: entries.map(([predicate]) => predicate).join(' AND '),
    parameters: entries.flatMap(([, parameters]) => parameters ?? null),
  };
}

/** Requires `column` to contain every term of `searchText`. Blank text gives no predicate. */
export function buildSearchPredicate(column: string, searchText = ''): Predicates {
  const terms = listSearchTerms(searchText);
  const predicate = terms.map(() => `instr(${column}, ?) > 0`).join(' AND ');

  return terms.length > 0 ? { [predicate]: terms } : {};
}
