import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { HeadlineBar } from '../../components/HeadlineFigure';
import { RequestState, SavedBanner } from '../../components/RequestState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollColumn } from '../../components/ScrollColumn';
import { SplitView } from '../../components/SplitView';
import { formatSgd } from '../../domain/format';
import { describeProject, joinParts } from '../../domain/labels';
import { useLayout } from '../../hooks/useLayout';
import { usePriceCheck } from '../../hooks/usePriceCheck';
import { EstimateResult, EstimateSkeleton, NoEstimate } from './EstimateResult';
import { MethodCard } from './MethodCard';
import { PriceCheckForm } from './PriceCheckForm';

const PriceCheckBody = ({ project, priceCheck }) => {
  const { isWide } = useLayout();
  if (project.type === 'landed') {
    return <NoEstimate estimate={{ unavailableReason: 'landed' }} />;
  }
  const form = <PriceCheckForm project={project} {...priceCheck} />;
  const result = <EstimateResult project={project} {...priceCheck} />;
  return isWide ? (
    <SplitView
      sidebar={
        <>
          {form}
          <MethodCard style={styles.fill} />
        </>
      }
    >
      <ScrollColumn>{result}</ScrollColumn>
    </SplitView>
  ) : (
    <>
      {form}
      {result}
      <MethodCard />
    </>
  );
};

export const PriceCheckScreen = ({ route }) => {
  const { isPhone, isWide } = useLayout();
  const priceCheck = usePriceCheck(route.params);
  const { projectQuery, salesQuery, estimateQuery, isOutdated } = priceCheck;
  const project = projectQuery.data;
  const estimatedPrice = estimateQuery.data?.estimatedPrice ?? null;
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
