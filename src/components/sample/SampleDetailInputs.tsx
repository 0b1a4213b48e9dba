import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {FormText} from '@/components/forms/FormText';
import type {SchemaForm} from '@/hooks/useSchemaForm';
import {space} from '@/theme';

type Props = {form: SchemaForm; onEnter?: () => void};

export const SampleDetailInputs = ({form, onEnter}: Props) => {
  const {t} = useTranslation();
  const shared = {form, onSubmitEditing: onEnter};
  return (
    <>
      <View style={styles.depths}>
        {(['depthFrom', 'depthTo'] as const).map(depth => (
          <View key={depth} style={styles.depth}>
            <FormText
              {...shared}
              name={`${depth}Cm`}
              label={t(`samples.${depth}`)}
              numeric
            />
          </View>
        ))}
      </View>
      <FormText
        {...shared}
        name="notes"
        label={t('common.notes')}
        multiline={!onEnter}
      />
    </>
  );
};

const styles = StyleSheet.create({
  depths: {flexDirection: 'row', gap: space.m},
  depth: {flex: 1},
});
