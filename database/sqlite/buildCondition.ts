import type { SqlValue } from './SqlConnection';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Joins the predicates with AND, leaving out each one whose parameters are undefined. */
export function buildCondition(predicates: Record<string, SqlValue | SqlValue[] | undefined>): SqlCondition {
  const entries = Object.entries(predicates).filter(([, parameters]) => parameters !== undefined);

  return {
    sql: entries.map(([predicate]) => predicate).join(' AND '),
    parameters: entries.flatMap(([, parameters]) => parameters ?? null),
  };
}
