import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { FormResultLayout } from '../../components/FormResultLayout';
import { HeadlineBar } from '../../components/HeadlineFigure';
import { RequestState, SavedBanner } from '../../components/RequestState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { formatSgd } from '../../domain/format';
import { describeProject, joinParts } from '../../domain/labels';
import { useLayout } from '../../hooks/useLayout';
import { usePriceCheck } from '../../hooks/usePriceCheck';
import { EstimateResult, EstimateSkeleton, NoEstimate } from './EstimateResult';
import { PriceCheckForm } from './PriceCheckForm';

const METHOD_NOTES = [
  {
    icon: 'home-search-outline',
    title: 'Sales in this project',
    detail: 'Recent ones of a similar size count most.',
  },
  {
    icon: 'tune-variant',
    title: 'Adjusted to this home',
    detail: 'For how the market has moved since, and for size and floor.',
  },
  {
    icon: 'arrow-expand-horizontal',
    title: 'A likely range',
    detail: 'About 8 in 10 homes sell inside it.',
  },
  {
    icon: 'eye-off-outline',
    title: 'What it cannot see',
    detail:
      'Renovation, facing and view, which can put a fair price outside the range.',
  },
];

const PriceCheckBody = ({ project, priceCheck }) =>
  project.type === 'landed' ? (
    <NoEstimate estimate={{ unavailableReason: 'landed' }} />
  ) : (
    <FormResultLayout
      form={<PriceCheckForm project={project} {...priceCheck} />}
      notesTitle="How the estimate works"
      notes={METHOD_NOTES}
    >
      <EstimateResult project={project} {...priceCheck} />
    </FormResultLayout>
  );

export const PriceCheckScreen = ({ route }) => {
  const { isPhone, isWide } = useLayout();
  const priceCheck = usePriceCheck(route.params);
  const { projectQuery, salesQuery, estimateQuery, isOutdated } = priceCheck;
  const project = projectQuery.data;
  const estimatedPrice = priceCheck.estimate?.estimatedPrice ?? null;
  const queries = [projectQuery, salesQuery, estimateQuery];

  const footer = isPhone && estimatedPrice !== null && (
    <HeadlineBar
      label="Estimated price"
      value={isOutdated ? '…' : formatSgd(estimatedPrice)}
    />
  );

  return (
    <ScreenLayout
      title="Check a price"
      subtitle={project && joinParts([project.name, describeProject(project)])}
      isScrollable={!isWide}
      footer={footer}
    >
      <SavedBanner queries={queries} />
      <RequestState
        query={projectQuery}
        skeleton={
          <Card style={styles.fill}>
            <EstimateSkeleton />
          </Card>
        }
        onRetry={() =>
          queries
            .filter(query => query.status !== 'idle')
            .forEach(query => query.retry())
        }
      >
        {() => <PriceCheckBody project={project} priceCheck={priceCheck} />}
      </RequestState>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
