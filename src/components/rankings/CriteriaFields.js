import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import {
  SEGMENT_LABELS,
  TENURE_FILTER_OPTIONS,
  TYPE_FILTER_OPTIONS,
} from '../../domain/labels';
import { DISTRICT_OPTIONS } from '../../domain/rankings/districts';
import { getAreaUnitLabel } from '../../domain/units';
import { useUnit } from '../../hooks/useUnit';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { MoneyField } from '../MoneyField';
import { NumberField } from '../NumberField';
import { SelectField } from '../SelectField';

const SEGMENT_OPTIONS = [
  { value: null, label: 'All regions' },
  ...Object.entries(SEGMENT_LABELS).map(([value, label]) => ({ value, label })),
];

const getInputProps = (form, name) => ({
  value: form.values[name],
  error: form.touched[name] && form.errors[name],
  placeholder: 'Any',
  onChangeText: text => form.setFieldValue(name, text),
  onBlur: () => form.setFieldTouched(name),
  style: styles.field,
});

const getSelectProps = (form, name) => ({
  value: form.values[name],
  onChange: value => form.setFieldValue(name, value),
  style: styles.select,
});

/** One picker per district. The last one can add another once it has a value. */
const DistrictFields = ({ form }) => {
  const { districts } = form.values;
  return (
    <View style={styles.districts}>
      {districts.map((district, index) => (
        <SelectField
          key={index}
          label={index === 0 ? 'District' : `District, choice ${index + 1}`}
          isLabelHidden={index > 0}
          options={DISTRICT_OPTIONS}
          value={district}
          onChange={value => form.setFieldValue(`districts.${index}`, value)}
        />
      ))}
      {districts.every(Boolean) && (
        <ActionButton
          label="Add another district"
          icon="plus"
          variant="plain"
          onPress={() => form.setFieldValue('districts', [...districts, null])}
          style={styles.addButton}
        />
      )}
    </View>
  );
};

const MarketFields = ({ form, unit }) => (
  <>
    <DistrictFields form={form} />
    <View style={styles.row}>
      <SelectField
        label="Region"
        options={SEGMENT_OPTIONS}
        {...getSelectProps(form, 'segment')}
      />
    </View>
    <View style={styles.row}>
      <MoneyField
        label={`Min median ${unit}`}
        {...getInputProps(form, 'minRate')}
      />
      <MoneyField
        label={`Max median ${unit}`}
        {...getInputProps(form, 'maxRate')}
      />
    </View>
    <View style={styles.row}>
      <NumberField
        label="Min yield"
        suffix="%"
        hasDecimals
        {...getInputProps(form, 'minYieldPct')}
      />
      <NumberField label="Min sales" {...getInputProps(form, 'minVolume')} />
    </View>
  </>
);

/**
 * The filter fields of a formik `form` whose values come from `buildCriteriaFormValues`.
 * `hasMarketFilters` adds district, region, rate, yield and volume to budget, size, type and tenure.
 */
export const CriteriaFields = ({ form, hasMarketFilters = false }) => {
  const unit = useUnit();
  const areaUnit = getAreaUnitLabel(unit);
  return (
    <>
      <View style={styles.row}>
        <MoneyField label="Min budget" {...getInputProps(form, 'minPrice')} />
        <MoneyField label="Max budget" {...getInputProps(form, 'maxPrice')} />
      </View>
      <View style={styles.row}>
        <NumberField
          label="Min size"
          suffix={areaUnit}
          {...getInputProps(form, 'minArea')}
        />
        <NumberField
          label="Max size"
          suffix={areaUnit}
          {...getInputProps(form, 'maxArea')}
        />
      </View>
      <AppText variant="caption">
        Keeps projects with a sale in the period that fits both budget and size.
      </AppText>
      <View style={styles.row}>
        <SelectField
          label="Type"
          options={TYPE_FILTER_OPTIONS}
          {...getSelectProps(form, 'type')}
        />
        <SelectField
          label="Tenure"
          options={TENURE_FILTER_OPTIONS}
          {...getSelectProps(form, 'tenure')}
        />
      </View>
      {hasMarketFilters && <MarketFields form={form} unit={unit} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: 130 },
  select: { flexGrow: 1, flexBasis: 200 },
  districts: { gap: 6 },
  addButton: { alignSelf: 'flex-start' },
});
