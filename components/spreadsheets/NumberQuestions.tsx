import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Option } from '@/components/ui/Option';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { formatDecimalInput } from '@/domain/decimalInput';
import { DECIMAL_SEPARATORS } from '@/domain/numberFormat';
import { TAX_NOTATIONS } from '@/domain/spreadsheets/taxNotation';
import { useFormatter } from '@/hooks/useFormatter';

import type { NumberQuestion, NumberQuestionState } from './useNumberQuestions';

/** Offers both readings of a number that the file does not settle. An answer applies to the whole sheet. */
export function NumberQuestions({ questions }: { questions: NumberQuestionState }): ReactElement {
  const { t } = useTranslation();
  const { business } = useActiveBusiness();
  const { formatPercent } = useFormatter();
  const { separatorQuestion, taxQuestion } = questions;

  return (
    <>
      {separatorQuestion && (
        <QuestionCard
          question={separatorQuestion}
          options={DECIMAL_SEPARATORS.map((value) => ({
            value,
            label: formatDecimalInput(separatorQuestion.values[value], business.decimalSep),
            description: t(`spreadsheets.lineItems.readings.${value === '.' ? 'point' : 'comma'}`),
          }))}
        />
      )}
      {taxQuestion && (
        <QuestionCard
          question={taxQuestion}
          options={TAX_NOTATIONS.map((value) => ({
            value,
            label: formatPercent(taxQuestion.values[value]),
            description: t(`spreadsheets.lineItems.readings.${value}`),
          }))}
        />
      )}
    </>
  );
}

interface QuestionCardProps<Answer extends string> {
  question: NumberQuestion<Answer>;
  options: (Option<Answer> & { description: string })[];
}

function QuestionCard<Answer extends string>({ question, options }: QuestionCardProps<Answer>): ReactElement {
  const { t } = useTranslation();
  const { text, rowNumber, answer, setAnswer } = question;

  return (
    <ListGroup>
      <View aria-live="polite" className="flex-row gap-3 bg-accentSubtle px-4 py-3">
        <Icon name="help-circle" />
        <AppText weight="semibold" className="flex-1">
          {t('spreadsheets.lineItems.numberQuestion', { text, rowNumber })}
        </AppText>
      </View>
      {options.map(({ value, label, description }) => (
        <ListRow
          key={value}
          role="radio"
          title={label}
          subtitle={description}
          isChecked={value === answer}
          trailing={
            value === answer ? (
              <Icon name="check-circle" color="completed" />
            ) : (
              <Icon name="circle" color="foregroundMuted" />
            )
          }
          onPress={() => setAnswer(value)}
        />
      ))}
    </ListGroup>
  );
}
