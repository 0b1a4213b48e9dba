import {useTranslation} from 'react-i18next';

import {Prompt} from '@/components/dialogs/Prompt';
import {FormText} from '@/components/forms/FormText';
import {useSchemaForm} from '@/hooks/useSchemaForm';
import {accuracyLimitSchema} from '@/schemas/loggingSchemas';
import {useCore} from '@/store/hooks';

export const AccuracyLimitPrompt = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation();
  const {settings} = useCore();
  const form = useSchemaForm(
    accuracyLimitSchema,
    {minAccuracyM: String(settings.current.minAccuracyM)},
    values => settings.update(values).then(onClose),
  );

  return (
    <Prompt
      title={t('logging.limitTitle')}
      text={t('logging.limitHelp')}
      error={form.error}
      actions={[
        {kind: 'main', label: t('common.save'), onPress: form.submitForm},
      ]}
      onClose={onClose}>
      <FormText
        form={form}
        name="minAccuracyM"
        label={t('logging.limit')}
        numeric
      />
    </Prompt>
  );
};
