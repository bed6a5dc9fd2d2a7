import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HeadlineFigure } from '../../components/HeadlineFigure';
import { NoticeBanner } from '../../components/NoticeBanner';
import { palette, spacing } from '../../constants/tokens';
import { formatMonth } from '../../domain/dates';
import { formatPriceRate, formatSgd } from '../../domain/format';
import { joinParts } from '../../domain/labels';
import {
  assessAskingPrice,
  describeEstimatedHome,
  describeTypicalError,
  VALUATION_NOTICE,
} from '../../domain/priceCheck';
import { useLayout } from '../../hooks/useLayout';
import { useUnit } from '../../hooks/useUnit';
import { RangeGauge } from './RangeGauge';

const VERDICT_ICONS = {
  gain: 'arrow-down-circle-outline',
  info: 'check-circle-outline',
  notice: 'arrow-up-circle-outline',
};

export const EstimateCard = ({ project, estimate, askingPrice }) => {
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const unit = useUnit();
  const verdict = askingPrice ? assessAskingPrice(estimate, askingPrice) : null;
  const openBuyingCosts = () =>
    navigation.navigate('Calculators', {
      calculator: 'buyingCosts',
      price: askingPrice ?? estimate.estimatedPrice,
      projectName: project.name,
    });

  return (
    <Card>
      <View style={isPhone ? styles.column : styles.row}>
        <HeadlineFigure
          label={`Estimated price · ${formatMonth(estimate.month)}`}
          value={formatSgd(estimate.estimatedPrice)}
          detail={joinParts([
            `${formatPriceRate(estimate.estimatedPsf, unit)} ${unit}`,
            describeEstimatedHome(estimate, unit),
          ])}
          style={!isPhone && styles.fill}
        />
        {verdict && (
          <NoticeBanner
            icon={VERDICT_ICONS[verdict.tone]}
            tone={verdict.tone}
            title={verdict.title}
            message={verdict.detail}
            style={!isPhone && styles.fill}
          />
        )}
      </View>
      <RangeGauge estimate={estimate} askingPrice={askingPrice} />
      <View style={[isPhone ? styles.column : styles.row, styles.footer]}>
        <View style={!isPhone && styles.fill}>
          <AppText variant="caption">{describeTypicalError(estimate)}</AppText>
          <AppText variant="caption">{VALUATION_NOTICE}</AppText>
        </View>
        <ActionButton
          label="Buying costs"
          icon="receipt-text-outline"
          variant="secondary"
          onPress={openBuyingCosts}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { gap: spacing.md },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  fill: { flex: 1 },
});
