import type { ContactField } from '@/domain/spreadsheets/contactFields';
import type { LineItemField } from '@/domain/spreadsheets/lineItemFields';

export type ImportField = LineItemField | ContactField;
