import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ProjectRow } from '../../components/ProjectRow';
import { spacing } from '../../constants/tokens';
import { formatDistance, formatPriceRate } from '../../domain/format';
import { describeProject, joinParts } from '../../domain/labels';
import {
  describeDistanceBasis,
  SCHOOL_DISTANCE_NOTICE,
} from '../../domain/projectText';
import { useLayout } from '../../hooks/useLayout';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useUnit } from '../../hooks/useUnit';

const PlaceRows = ({ places, icon }) => (
  <View>
    {places.map(place => (
      <ListRow
        key={place.name}
        icon={icon}
        title={place.name}
        value={formatDistance(place.distanceKm)}
        style={styles.place}
      />
    ))}
  </View>
);

const ComparablesCard = ({ comparables }) => {
  const unit = useUnit();
  const openProject = useOpenProject();
  return (
    <Card
      title="Similar projects nearby"
      subtitle={`Median price ${unit} in the last 12 months`}
    >
      <View>
        {comparables.map(({ project, metrics, distanceKm }) => (
          <ProjectRow
            key={project.id}
            project={project}
            detail={joinParts([
              formatDistance(distanceKm),
              describeProject(project),
            ])}
            value={formatPriceRate(metrics.medianPsf, unit)}
            hasDivider
            testID="similar-project"
            onPress={() => openProject(project)}
          />
        ))}
      </View>
    </Card>
  );
};

export const NearbyCards = ({ project, nearby }) => {
  const { isPhone } = useLayout();
  if (project.lat === null) {
    return (
      <NoticeBanner
        tone="info"
        icon="map-marker-question-outline"
        title="Position unknown"
        message="The records give no position for this project, so nearby stations, schools and projects cannot be listed."
      />
    );
  }
  const distanceNote = describeDistanceBasis(project);
  const columnStyle = [styles.column, !isPhone && styles.half];
  return (
    <View style={[styles.column, !isPhone && styles.row]}>
      <View style={columnStyle}>
        <Card title="Nearest stations" subtitle={distanceNote}>
          <PlaceRows places={nearby.stations} icon="train" />
        </Card>
        {nearby.comparables.length > 0 && (
          <ComparablesCard comparables={nearby.comparables} />
        )}
      </View>
      <View style={columnStyle}>
        <Card title="Primary schools within 2 km" subtitle={distanceNote}>
          {nearby.schools.length > 0 ? (
            <PlaceRows places={nearby.schools} icon="school-outline" />
          ) : (
            <AppText>None within 2 km.</AppText>
          )}
          <AppText variant="caption">{SCHOOL_DISTANCE_NOTICE}</AppText>
        </Card>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  place: { paddingVertical: spacing.xs },
});
