import { StyleSheet, View } from 'react-native';

import { MAX_PORTFOLIO_PROJECTS } from '../../constants/limits';
import { palette, spacing } from '../../constants/tokens';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ComparisonIllustration } from './ComparisonIllustration';

/** An illustrated empty state that fills the screen. `action` is ActionButton's props. */
export const PortfolioPrompt = ({ title, message, action }) => (
  <Card style={styles.card}>
    <ComparisonIllustration />
    <View style={styles.texts}>
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText color={palette.textOnFill} align="center">
        {message}
      </AppText>
    </View>
    <ActionButton icon="plus" {...action} />
  </Card>
);

export const NoPortfolios = ({ onCreate }) => (
  <PortfolioPrompt
    title="No portfolios yet"
    message={`Gather up to ${MAX_PORTFOLIO_PROJECTS} projects and compare their prices, rents, sales, yields and gains.`}
    action={{ label: 'New portfolio', onPress: onCreate }}
  />
);

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  texts: { maxWidth: 400, gap: spacing.xs },
});
