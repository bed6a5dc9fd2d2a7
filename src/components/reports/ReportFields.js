import { useNavigation } from '@react-navigation/native';

import { joinParts } from '../../domain/labels';
import { ListRow } from '../ListRow';
import { TextField } from '../TextField';

const FIELDS = {
  clientName: {
    label: 'Client name (optional)',
    autoCapitalize: 'words',
    autoCorrect: false,
  },
  note: {
    label: 'Note (optional)',
    placeholder: 'Printed on the first page',
    multiline: true,
  },
};

/** The inputs of `reportFormSchema`, and a link to the Prepared by details. */
export const ReportFields = ({ form, preparedBy }) => {
  const navigation = useNavigation();
  return (
    <>
      {Object.entries(FIELDS).map(([name, fieldProps]) => (
        <TextField
          key={name}
          value={form.values[name]}
          error={form.errors[name]}
          onChangeText={form.handleChange(name)}
          {...fieldProps}
        />
      ))}
      <ListRow
        icon="card-account-details-outline"
        title="Prepared by"
        detail={
          preparedBy
            ? joinParts(Object.values(preparedBy))
            : 'Add your name and agency'
        }
        onPress={() => navigation.navigate('PreparedBy')}
      />
    </>
  );
};
