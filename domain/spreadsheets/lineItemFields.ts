import type { ColumnNamePatterns } from './columnNames';

export const LINE_ITEM_FIELDS = ['description', 'quantity', 'unit', 'rate', 'taxPercent', 'lineTotal'] as const;
export type LineItemField = (typeof LINE_ITEM_FIELDS)[number];

export const NUMBER_FIELDS: LineItemField[] = ['quantity', 'rate', 'taxPercent', 'lineTotal'];

/** A column with such a name can hold a percent or an amount. */
export const UNQUALIFIED_TAX_PATTERN = /^((SALES)?TAX|VAT|GST|HST)$/;

export const LINE_ITEM_NAME_PATTERNS: ColumnNamePatterns<LineItemField> = [
  ['description', /^(ITEM|PRODUCT|LINE|PART|PURCHASE)?DESC(RIPTION)?(OFGOODS)?$/],
  ['description', /^(ITEMS?|PRODUCTS?|(PRODUCT)?SERVICE|ARTICLE|MATERIAL|PART|GOODS)(NAME|DETAILS)?$/],
  ['description', /^(NAME|TITLE|DETAILS|PARTICULARS)$/],
  ['quantity', /^(ITEM|ORDER(ED)?)?(QUANTITY|QTY|QNTY)(ORDERED|TOORDER|REQUIRED|NEEDED)?$/],
  ['quantity', /^(COUNT|PCS|PIECES|HOURS)$/],
  ['unit', /^(UNITS?|UO?M|UNITOFMEASURE(MENT)?|USAGEUNIT|MEASURE)$/],
  ['rate', /^(NET|YOUR|PURCHASES?)(UNIT)?(PRICE|COST|RATE)$/],
  ['rate', /^(UNIT|ITEM)?(PRICE|COST|RATE)(EACH|EA|(PER)?UNIT|PERITEM)?(NET|EX(CL)?(VAT|TAX|GST))?$/],
  ['rate', /^(UNITAMOUNT|EACH|(LIST|TRADE|WHOLESALE|COST)PRICE)$/],
  ['taxPercent', /^(SALES|ITEM)?(TAX|VAT|GST|HST)(%|RATE%?|PERCENT(AGE)?|PCT)$/],
  ['taxPercent', UNQUALIFIED_TAX_PATTERN],
  ['lineTotal', /^((LINE|ITEM|NET|SUB)?(TOTAL|AMOUNT)|(TOTAL|EXT|EXTENDED)(PRICE|COST|AMOUNT))$/],
];
