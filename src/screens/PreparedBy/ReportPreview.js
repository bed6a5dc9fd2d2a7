import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HeaderGradient } from '../../components/HeaderGradient';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { palette, radii, spacing } from '../../constants/tokens';
import { joinParts } from '../../domain/labels';
import { listAuthorDetails } from '../../domain/preparedBy';

/** A drawing of a report's first page with the typed `details` in their place. */
export const ReportPreview = ({ details, style }) => {
  const [firstDetail, ...otherDetails] = listAuthorDetails(details);
  return (
    <Card
      title="Preview"
      subtitle="The top of each report’s first page"
      style={style}
    >
      <View style={styles.page}>
        <HeaderGradient style={styles.banner}>
          <AppText variant="label" color={palette.textInverse}>
            Storeyline
          </AppText>
          <AppText variant="title" color={palette.textInverse}>
            Report title
          </AppText>
        </HeaderGradient>
        <View accessible testID="prepared-by-preview" style={styles.author}>
          <AppText variant="label">Prepared by</AppText>
          <AppText
            variant="subheading"
            color={firstDetail ? undefined : palette.textSecondary}
          >
            {firstDetail ?? 'Your name'}
          </AppText>
          {otherDetails.length > 0 && (
            <AppText>{joinParts(otherDetails)}</AppText>
          )}
        </View>
        <View style={styles.figures}>
          <SkeletonBlock width="auto" height={48} style={styles.figure} />
          <SkeletonBlock width="auto" height={48} style={styles.figure} />
          <SkeletonBlock width="auto" height={48} style={styles.figure} />
        </View>
        <SkeletonRows rowCount={2} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: palette.tile,
  },
  banner: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.xl },
  author: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: palette.brand,
    borderRadius: radii.md,
    backgroundColor: palette.surface,
  },
  figures: { flexDirection: 'row', gap: spacing.sm },
  figure: { flex: 1 },
});
