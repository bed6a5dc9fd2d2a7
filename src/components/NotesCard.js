import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { ListRow } from './ListRow';

/** Explanatory `notes` (`{icon, title, detail}`). `isStretched` fills the rest of a sidebar. */
export const NotesCard = ({ title, notes, isStretched = false }) => (
  <Card title={title} style={isStretched && styles.stretched}>
    <View style={styles.notes}>
      {notes.map(note => (
        <ListRow key={note.title} {...note} />
      ))}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  notes: { flexGrow: 1, justifyContent: 'space-around' },
  stretched: { flexGrow: 1 },
});
