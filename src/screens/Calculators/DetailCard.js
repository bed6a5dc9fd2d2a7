import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';

/** A result's last card, which takes the height that is left. */
export const DetailCard = props => <Card style={styles.card} {...props} />;

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
