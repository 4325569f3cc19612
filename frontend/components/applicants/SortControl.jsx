import { APPLICANT_SORTS } from '@levelpitch/domain/hiring.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../ui';

const CONTROL_WIDTH = { min: 176, max: 232 };

export function useApplicantSort() {
  const { sort } = useLocalSearchParams();
  return APPLICANT_SORTS.includes(sort) ? sort : APPLICANT_SORTS[0];
}

export function SortControl() {
  const { t } = useTranslation();
  return (
    <View style={styles.control}>
      <SegmentedControl
        label={t('finding:sortBy')}
        options={APPLICANT_SORTS.map((value) => ({ value, label: t(`finding:sort.${value}`) }))}
        value={useApplicantSort()}
        onChange={(sort) => router.setParams({ sort })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, minWidth: CONTROL_WIDTH.min, maxWidth: CONTROL_WIDTH.max },
});
