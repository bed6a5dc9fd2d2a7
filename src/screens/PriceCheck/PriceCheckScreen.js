import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { FormResultLayout } from '../../components/FormResultLayout';
import { HeadlineBar } from '../../components/HeadlineFigure';
import { RequestState, SavedBanner } from '../../components/RequestState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { formatSgd } from '../../domain/format';
import { describeProject, joinParts } from '../../domain/labels';
import { ESTIMATE_METHOD_NOTES } from '../../domain/priceCheckText';
import { useLayout } from '../../hooks/useLayout';
import { usePriceCheck } from '../../hooks/usePriceCheck';
import { useReportDialog } from '../../hooks/useReportDialog';
import { EstimateResult, EstimateSkeleton, NoEstimate } from './EstimateResult';
import { PriceCheckForm } from './PriceCheckForm';

const PriceCheckBody = ({ project, priceCheck }) =>
  project.type === 'landed' ? (
    <NoEstimate estimate={{ unavailableReason: 'landed' }} />
  ) : (
    <FormResultLayout
      form={<PriceCheckForm project={project} {...priceCheck} />}
      notesTitle="How the estimate works"
      notes={ESTIMATE_METHOD_NOTES}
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
  const { inputs } = priceCheck.form;
  const hasEstimate =
    project && inputs && estimatedPrice !== null && !isOutdated;
  const { pdfAction, reportDialog } = useReportDialog({
    content: hasEstimate && {
      kind: 'priceCheck',
      project,
      estimate: priceCheck.estimate,
      askingPrice: inputs.askingPrice,
    },
    queries,
  });

  const footer = isPhone && estimatedPrice !== null && (
    <HeadlineBar
      label="Estimated price"
      value={isOutdated ? '…' : formatSgd(estimatedPrice)}
    />
  );

  return (
    <ScreenLayout
      title="Check a price"
      subtitle={
        project &&
        joinParts([project.name, !isPhone && describeProject(project)])
      }
      actions={project && project.type !== 'landed' ? [pdfAction] : []}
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
      {reportDialog}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
