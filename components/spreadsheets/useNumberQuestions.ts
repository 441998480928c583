import { useMemo, useState } from 'react';

import type { DecimalSeparator } from '@/domain/numberFormat';
import type { ImportLayout } from '@/domain/spreadsheets/importLayout';
import type { LineItemField } from '@/domain/spreadsheets/lineItemFields';
import { detectLineItemSeparator, type NumberNotation } from '@/domain/spreadsheets/reviewLineItems';
import type { AmbiguousNumber } from '@/domain/spreadsheets/sheet';
import { findAmbiguousTax, type TaxNotation } from '@/domain/spreadsheets/taxNotation';

export interface NumberQuestion<Answer extends string> extends AmbiguousNumber<Answer> {
  answer: Answer | null;
  setAnswer: (answer: Answer) => void;
}

export interface NumberQuestionState {
  separatorQuestion: NumberQuestion<DecimalSeparator> | null;
  taxQuestion: NumberQuestion<TaxNotation> | null;
  /** Null while a question has no answer. */
  notation: NumberNotation | null;
}

export function useNumberQuestions({ table, mapping }: ImportLayout<LineItemField>): NumberQuestionState {
  const [separatorAnswer, setSeparatorAnswer] = useState<DecimalSeparator | null>(null);
  const [taxAnswer, setTaxAnswer] = useState<TaxNotation | null>(null);
  const detection = useMemo(() => detectLineItemSeparator(table, mapping), [table, mapping]);
  const ambiguousTax = useMemo(() => findAmbiguousTax(table, mapping), [table, mapping]);

  const { ambiguousNumber } = detection;
  const decimalSep = detection.decimalSep ?? separatorAnswer;
  const taxNotation = ambiguousTax ? taxAnswer : 'percent';
  const notation = useMemo(() => decimalSep && taxNotation && { decimalSep, taxNotation }, [decimalSep, taxNotation]);

  return {
    separatorQuestion: ambiguousNumber && {
      ...ambiguousNumber,
      answer: separatorAnswer,
      setAnswer: setSeparatorAnswer,
    },
    taxQuestion: ambiguousTax && { ...ambiguousTax, answer: taxAnswer, setAnswer: setTaxAnswer },
    notation,
  };
}
