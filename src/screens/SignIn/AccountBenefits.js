import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeaderGradient } from '../../components/HeaderGradient';
import { Icon } from '../../components/Icon';
import { palette, spacing } from '../../constants/tokens';
import { Skyline } from '../../components/Skyline';

const PANEL_WIDTH = 400;

const BENEFITS = [
  { icon: 'sync', text: 'Portfolios and saved filters stay in sync' },
  { icon: 'cloud-off-outline', text: 'Changes made offline catch up later' },
  { icon: 'key-outline', text: 'A code by email, never a password' },
];

/** The panel beside the sign-in form in a wide window. */
export const AccountBenefits = () => (
  <HeaderGradient style={styles.panel}>
    <View style={styles.texts}>
      <AppText variant="display" color={palette.textInverse}>
        Your portfolios, on every device
      </AppText>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <Icon name={icon} color={palette.textInverse} />
          <AppText
            variant="bodyStrong"
            color={palette.textInverse}
            style={styles.benefitText}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
    <View>
      <Skyline width={PANEL_WIDTH - spacing.xxl} />
    </View>
  </HeaderGradient>
);

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'space-between',
    width: PANEL_WIDTH,
    borderBottomRightRadius: 0,
  },
  texts: { gap: spacing.lg, padding: spacing.xxxl },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
