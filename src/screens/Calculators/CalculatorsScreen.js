import { format, parseISO } from 'date-fns';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HeadlineBar } from '../../components/HeadlineFigure';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollColumn } from '../../components/ScrollColumn';
import { SplitView } from '../../components/SplitView';
import { buildInitialValues } from '../../domain/calculators/inputSchema';
import { RULES_AS_OF_MONTH } from '../../domain/calculators/rules';
import { joinParts } from '../../domain/labels';
import { useLayout } from '../../hooks/useLayout';
import { useLiveForm } from '../../hooks/useLiveForm';
import { useServices } from '../../hooks/useServices';
import { CalculatorForm } from './CalculatorForm';
import { CALCULATORS } from './calculators';
import { CalculatorTabs } from './CalculatorTabs';

const RULES_NOTICE = `Rules as of ${format(parseISO(RULES_AS_OF_MONTH), 'MMMM yyyy')}`;

const findFirstInvalidField = (fields, errors) =>
  fields.find(field => field.name in errors);

/** Stands in for the result while a field is empty or invalid, and leads to a collapsed one. */
const MissingResult = ({ calculator, errors, onExpand }) => {
  const essentialField = findFirstInvalidField(
    calculator.essentialFields,
    errors,
  );
  const field =
    essentialField ?? findFirstInvalidField(calculator.moreFields, errors);
  return (
    <Card style={styles.missingResult}>
      <EmptyState
        icon={calculator.icon}
        title={errors[field.name]}
        message={calculator.purpose}
        action={
          !essentialField &&
          onExpand && { label: 'Show the field', onPress: onExpand }
        }
      />
    </Card>
  );
};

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

  const formCard = (
    <CalculatorForm
      calculator={calculator}
      form={form}
      isExpanded={isExpanded}
      onExpandedChange={setIsExpanded}
    />
  );
  const resultCards = result ? (
    <calculator.Result inputs={inputs} result={result} headline={headline} />
  ) : (
    <MissingResult
      calculator={calculator}
      errors={form.errors}
      onExpand={!isExpanded && (() => setIsExpanded(true))}
    />
  );

  return (
    <ScreenLayout
      title="Calculators"
      subtitle={joinParts([params.projectName, 'Estimates', RULES_NOTICE])}
      isScrollable={!isWide}
      footer={isPhone && headline && <HeadlineBar {...headline} />}
    >
      <CalculatorTabs value={calculatorKey} onChange={selectCalculator} />
      {isWide ? (
        <SplitView sidebar={formCard} sidebarWidth={360}>
          <ScrollColumn>{resultCards}</ScrollColumn>
        </SplitView>
      ) : (
        <>
          {formCard}
          {resultCards}
        </>
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  missingResult: { flexGrow: 1 },
});
