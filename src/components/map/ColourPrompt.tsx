import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Prompt} from '@/components/dialogs/Prompt';
import {WrapRow} from '@/components/layout/WrapRow';
import {channelTitle} from '@/components/map/channelTitle';
import {RadioList} from '@/components/map/RadioList';
import {Message} from '@/components/messages/Message';
import {columnLabel} from '@/components/sensor/columnLabel';
import {useAction} from '@/hooks/useAction';
import {PROFILES, type Column, type ProfileId} from '@/model/sensor/profiles';
import {RAMPS, type Settings} from '@/model/settings/settingsTypes';
import {useAppSelector, useCore} from '@/store/hooks';

type Props = {profileId: ProfileId; shown: Column; onClose: () => void};

export const ColourPrompt = ({profileId, shown, onClose}: Props) => {
  const {t} = useTranslation();
  const core = useCore();
  const {colourChannel, ramp} = useAppSelector(({settings}) => settings);
  const save = useAction((changes: Partial<Settings>) =>
    core.settings.update(changes),
  );
  const {channels} = PROFILES[profileId];
  const wanted = channels.find(({name}) => name === colourChannel) ?? shown;

  return (
    <Prompt
      title={t('map.colours')}
      error={save.error}
      actions={[]}
      closeLabel={t('common.close')}
      onClose={onClose}>
      <WrapRow style={styles.lists}>
        <RadioList
          label={t('map.colourBy')}
          options={channels.map(channel => ({
            value: channel.name,
            name: channelTitle(channel),
          }))}
          value={wanted.name}
          onChange={name => save.run({colourChannel: name})}
        />
        <RadioList
          label={t('settings.ramp')}
          options={RAMPS.map(value => ({
            value,
            name: t(`settings.ramps.${value}`),
          }))}
          value={ramp}
          onChange={value => save.run({ramp: value})}
        />
      </WrapRow>
      {wanted.name !== shown.name && (
        <Message
          mood="idle"
          title={t('map.noValues', {
            wanted: columnLabel(wanted.name),
            shown: columnLabel(shown.name),
          })}
        />
      )}
    </Prompt>
  );
};

const styles = StyleSheet.create({lists: {alignItems: 'flex-start'}});
