import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeaderGradient } from '../../components/HeaderGradient';
import { Icon } from '../../components/Icon';
import { Skyline } from '../../components/Skyline';
import { palette, spacing } from '../../constants/tokens';
import { ACCOUNT_BENEFITS } from '../../domain/accountBenefits';

/** The panel beside the sign-in form on a tablet. */
export const AccountBenefits = ({ width }) => (
  <HeaderGradient style={[styles.panel, { width }]}>
    <View style={styles.texts}>
      <AppText variant="display" color={palette.textInverse}>
        Your portfolios, on every device
      </AppText>
      {ACCOUNT_BENEFITS.map(({ icon, title }) => (
        <View key={icon} style={styles.benefit}>
          <Icon name={icon} color={palette.textInverse} />
          <AppText
            variant="bodyStrong"
            color={palette.textInverse}
            style={styles.benefitText}
          >
            {title}
          </AppText>
        </View>
      ))}
    </View>
    <View>
      <Skyline width={width - spacing.xxl} />
    </View>
  </HeaderGradient>
);

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'space-between',
    borderBottomRightRadius: 0,
  },
  texts: { gap: spacing.lg, padding: spacing.xxxl },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
