import type { Formatter } from '@/domain/formatter';

import type { ReportLabels } from './ReportLabels';
import type { TemplateStyle } from '../templates/Template';

/** What every part of a report needs for its layout. */
export interface ReportContext {
  labels: ReportLabels;
  formatter: Formatter;
  style: TemplateStyle;
  width: number;
}
