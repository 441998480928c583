import type { TextStyle } from '../page';

/** The one `text` column wraps and takes the width that the other columns leave. */
export type ColumnKind = 'index' | 'text' | 'number' | 'amount';

export interface TableColumn {
  header: string;
  kind: ColumnKind;
}

/** One text for each column. Outside the `text` column, only what follows the first space may wrap. */
export type TableRow = string[];

export interface Table {
  columns: TableColumn[];
  rows: TableRow[];
}

export interface TableStyle {
  fontSize: number;
  cellPaddingX: number;
  cellPaddingY: number;
  headerStyle: TextStyle;
  headerFillColor?: string;
  headerRuleThickness?: number;
  rowRuleColor?: string;
  columnRuleColor?: string;
  /** The fill of every second row. */
  stripeColor?: string;
}
