import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { MoneyField } from '../../components/MoneyField';
import { NumberField } from '../../components/NumberField';
import { spacing } from '../../constants/tokens';
import { formatFigure } from '../../domain/format';
import { getAreaUnitLabel } from '../../domain/units';
import { useUnit } from '../../hooks/useUnit';

const formatSizeOption = area =>
  formatFigure(area, Number.isInteger(area) ? 0 : 1);

export const PriceCheckForm = ({ project, form, sizeOptions }) => {
  const areaUnit = getAreaUnitLabel(useUnit());
  const sizesLabel = `Sizes sold most here (${areaUnit})`;
  const isAboveKnownFloors =
    project.floors > 0 && Number(form.values.floor) > project.floors;
  const getTextProps = name => {
    const { onChange, ...props } = form.getFieldProps(name);
    return { ...props, onChangeText: onChange };
  };

  return (
    <Card>
      {sizeOptions.length > 0 && (
        <View>
          <AppText variant="label">{sizesLabel}</AppText>
          <ChipGroup
            label={sizesLabel}
            options={sizeOptions.map(area => ({
              value: area,
              label: formatSizeOption(area),
            }))}
            value={Number(form.values.area)}
            onChange={area => form.getFieldProps('area').onChange(String(area))}
          />
        </View>
      )}
      <View style={styles.fields}>
        <NumberField
          label="Size"
          suffix={areaUnit}
          hasDecimals
          style={styles.narrowField}
          {...getTextProps('area')}
        />
        <NumberField
          label="Floor"
          placeholder="Typical"
          hint={
            isAboveKnownFloors && `No sale recorded above ${project.floors}`
          }
          style={styles.narrowField}
          {...getTextProps('floor')}
        />
        <MoneyField
          label="Asking price"
          placeholder="Optional"
          style={styles.wideField}
          {...getTextProps('askingPrice')}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  narrowField: { flexGrow: 1, flexBasis: 120 },
  wideField: { flexGrow: 2, flexBasis: 240 },
});
