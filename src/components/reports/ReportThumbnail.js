import { StyleSheet, View } from 'react-native';

import { palette, shadows } from '../../constants/tokens';
import { REPORT_KINDS } from '../../reports/reportKinds';
import { Icon } from '../Icon';

const A4_ASPECT_RATIO = 210 / 297;
const BAR_HEIGHTS = ['40%', '60%', '50%', '80%', '100%'];

/** A drawing of a report's first page, with the icon of its `kind`. */
export const ReportThumbnail = ({ kind, width = 52 }) => {
  const inset = width / 12;
  return (
    <View
      aria-hidden
      style={[
        styles.page,
        { width, padding: inset, gap: inset, borderRadius: inset * 1.5 },
      ]}
    >
      <View style={[styles.banner, { borderRadius: inset }]}>
        <Icon
          name={REPORT_KINDS[kind].icon}
          size={Math.round(width * 0.36)}
          color={palette.textInverse}
        />
      </View>
      <View style={[styles.chart, { gap: inset / 2 }]}>
        {BAR_HEIGHTS.map(height => (
          <View key={height} style={[styles.bar, { height }]} />
        ))}
      </View>
      <View style={[styles.line, { height: inset * 0.7 }]} />
      <View style={[styles.line, styles.shortLine, { height: inset * 0.7 }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  page: {
    aspectRatio: A4_ASPECT_RATIO,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
  },
  banner: {
    flex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.action,
  },
  chart: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: 2, backgroundColor: palette.chartBar },
  line: { borderRadius: 2, backgroundColor: palette.track },
  shortLine: { width: '60%' },
});
