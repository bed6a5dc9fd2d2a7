import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ReportThumbnail } from '../../components/reports/ReportThumbnail';
import { StatusMessage } from '../../components/StatusMessage';
import { palette, spacing } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { REPORT_KINDS } from '../../reports/reportKinds';

export const NoReports = () => {
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  return (
    <Card isFlush style={styles.card}>
      <StatusMessage
        icon="file-pdf-box"
        title="No reports yet"
        message="Look for the PDF button to create any of the reports below. They are kept here, ready to open or share."
        action={{
          label: 'Find a project',
          icon: 'magnify',
          onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
        }}
      />
      <View style={styles.kinds}>
        {Object.entries(REPORT_KINDS).map(([kind, { label }]) => (
          <View key={kind} style={[styles.kind, isPhone && styles.phoneKind]}>
            <ReportThumbnail kind={kind} width={isPhone ? 52 : 80} />
            <AppText variant="label" align="center">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  kinds: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    backgroundColor: palette.actionTint,
  },
  kind: {
    flexGrow: 1,
    flexBasis: '15%',
    alignItems: 'center',
    gap: spacing.sm,
  },
  phoneKind: { flexBasis: '30%' },
});
