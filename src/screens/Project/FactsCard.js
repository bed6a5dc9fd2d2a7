import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatDistance } from '../../domain/format';
import { listProjectFacts } from '../../domain/projectFacts';

export const FactsCard = memo(({ project, station, style }) => {
  const navigation = useNavigation();
  return (
    <Card style={style}>
      <View style={styles.facts}>
        {listProjectFacts(project).map(fact => (
          <ListRow key={fact.icon} {...fact} />
        ))}
        {station && (
          <ListRow
            icon="train"
            title={station.name}
            detail={`About ${formatDistance(station.distanceKm)}`}
          />
        )}
      </View>
      {project.type !== 'landed' && (
        <ActionButton
          label="Check a price"
          icon="cash-check"
          variant="secondary"
          onPress={() =>
            navigation.navigate('PriceCheck', { projectId: project.id })
          }
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  facts: { flexGrow: 1, justifyContent: 'space-around', marginVertical: -6 },
});
