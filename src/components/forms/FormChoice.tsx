import {Choice, type ChoiceProps} from '@/components/forms/Choice';
import type {SchemaForm} from '@/hooks/useSchemaForm';

type Props<Value> = ChoiceProps<Value> & {form: SchemaForm; name: string};

export const FormChoice = <Value extends string>({
  form,
  name,
  ...choice
}: Props<Value>) => (
  <Choice
    {...choice}
    value={form.values[name] as Value}
    error={form.touched[name] ? form.errors[name] : undefined}
    onChange={value => form.setFieldValue(name, value)}
  />
);
