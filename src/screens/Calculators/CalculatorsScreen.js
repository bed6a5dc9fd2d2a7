import { format, parseISO } from 'date-fns';
import { useMemo, useState } from 'react';

import { FormResultLayout } from '../../components/FormResultLayout';
import { HeadlineBar } from '../../components/HeadlineFigure';
import { ScreenLayout } from '../../components/ScreenLayout';
import { buildInitialValues } from '../../domain/calculators/inputSchema';
import { RULES_AS_OF_MONTH } from '../../domain/calculators/rules';
import { joinParts } from '../../domain/labels';
import { useLayout } from '../../hooks/useLayout';
import { useLiveForm } from '../../hooks/useLiveForm';
import { useServices } from '../../hooks/useServices';
import { CalculatorForm } from './CalculatorForm';
import { CALCULATORS } from './calculators';
import { CalculatorTabs } from './CalculatorTabs';
import { MissingResult } from './MissingResult';

const RULES_NOTICE = `Rules as of ${format(parseISO(RULES_AS_OF_MONTH), 'MMMM yyyy')}`;

export const CalculatorsScreen = ({ route }) => {
  const params = route.params ?? {};
  const { clock } = useServices().adapters;
  const { isPhone, isWide } = useLayout();
  const [calculatorKey, setCalculatorKey] = useState(
    params.calculator ?? 'mortgage',
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const [initialValues] = useState(() =>
    buildInitialValues({ ...params, today: new Date(clock.getTime()) }),
  );
  const calculator = CALCULATORS[calculatorKey];
  const form = useLiveForm({
    initialValues,
    buildSchema: calculator.buildSchema,
  });
  const { inputs } = form;
  const result = useMemo(
    () => inputs && calculator.calculate(inputs),
    [calculator, inputs],
  );
  const headline = result && calculator.getHeadline(result);

  const selectCalculator = key => {
    setCalculatorKey(key);
    setIsExpanded(false);
  };

  return (
    <ScreenLayout
      title="Calculators"
      subtitle={joinParts(['Estimates', RULES_NOTICE, params.projectName])}
      isScrollable={!isWide}
      footer={isPhone && headline && <HeadlineBar {...headline} />}
    >
      <CalculatorTabs value={calculatorKey} onChange={selectCalculator} />
      <FormResultLayout
        key={calculatorKey}
        form={
          <CalculatorForm
            calculator={calculator}
            form={form}
            isExpanded={isExpanded}
            onExpandedChange={setIsExpanded}
          />
        }
        notesTitle="Good to know"
        notes={calculator.notes}
      >
        {result ? (
          <calculator.Result
            inputs={inputs}
            result={result}
            headline={headline}
          />
        ) : (
          <MissingResult
            calculator={calculator}
            form={form}
            isExpanded={isExpanded}
            onExpand={() => setIsExpanded(true)}
          />
        )}
      </FormResultLayout>
    </ScreenLayout>
  );
};
