import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {Choice} from '@/components/forms/Choice';
import {Panel} from '@/components/layout/Panel';
import {ErrorMessage} from '@/components/messages/ErrorMessage';
import {Message} from '@/components/messages/Message';
import {DELIMITERS, type Delimiter} from '@/model/export/exportTypes';
import {
  CONTENTS,
  type useExportChoices,
} from '@/screens/ExportScreen/useExportChoices';

type Props = {choices: ReturnType<typeof useExportChoices>; disabled: boolean};

export const ExportChoices = ({choices, disabled}: Props) => {
  const {t} = useTranslation();
  const {files} = choices;
  return (
    <Panel>
      <Choice
        label={t('export.content')}
        options={CONTENTS}
        nameOf={content => t(`export.contents.${content}`)}
        value={choices.content}
        onChange={choices.setContent}
        disabled={disabled}
      />
      {files.length > 0 && (
        <Text variant="bodyMedium">
          {t('export.files', {count: files.length, names: files.join(', ')})}
        </Text>
      )}
      {choices.restored && (
        <Message
          mood="idle"
          title={t('export.restored')}
          text={t('export.restoredHelp')}
        />
      )}
      <ErrorMessage error={choices.error} />
      <Choice
        label={t('export.delimiter')}
        options={Object.keys(DELIMITERS) as Delimiter[]}
        nameOf={delimiter => t(`export.delimiters.${delimiter}`)}
        value={choices.delimiter}
        onChange={choices.setDelimiter}
        disabled={disabled}
      />
    </Panel>
  );
};
