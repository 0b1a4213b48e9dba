import {useTranslation} from 'react-i18next';

import keyBy from 'lodash/keyBy';

import {FormChoice} from '@/components/forms/FormChoice';
import {FormText} from '@/components/forms/FormText';
import type {SchemaForm} from '@/hooks/useSchemaForm';
import {NEW_FIELD} from '@/schemas/jobSchema';
import {useAppSelector} from '@/store/hooks';

export const FieldPicker = ({form}: {form: SchemaForm}) => {
  const {t} = useTranslation();
  const fields = useAppSelector(state => state.catalogue.fields);
  const byId = keyBy(fields, 'id');

  const nameOf = (id: string) => {
    const field = byId[id];
    if (!field) return t('jobs.newField');
    return field.farm ? `${field.name} (${field.farm})` : field.name;
  };

  return (
    <>
      {fields.length > 0 && (
        <FormChoice
          form={form}
          name="fieldId"
          label={t('jobs.field')}
          options={[NEW_FIELD, ...fields.map(({id}) => id)]}
          nameOf={nameOf}
        />
      )}
      {form.values.fieldId === NEW_FIELD && (
        <>
          <FormText form={form} name="fieldName" label={t('jobs.fieldName')} />
          <FormText form={form} name="farm" label={t('jobs.farm')} />
        </>
      )}
    </>
  );
};
