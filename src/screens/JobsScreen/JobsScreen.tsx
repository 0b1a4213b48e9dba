import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Searchbar} from 'react-native-paper';

import {useNavigation} from '@react-navigation/native';

import {ActionButton} from '@/components/buttons/ActionButton';
import {pageStyles} from '@/components/layout/Page';
import {ScreenFrame} from '@/components/layout/ScreenFrame';
import {WrapRow} from '@/components/layout/WrapRow';
import {EmptyMessage} from '@/components/messages/EmptyMessage';
import {ErrorMessage} from '@/components/messages/ErrorMessage';
import {searchJobs} from '@/model/job/searchJobs';
import {JobCard} from '@/screens/JobsScreen/components/JobCard';
import {useAppSelector} from '@/store/hooks';
import {CORNER} from '@/theme';

export const JobsScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {jobs, error} = useAppSelector(state => state.catalogue);
  const [query, setQuery] = useState('');

  return (
    <ScreenFrame title={t('common.tabs.Jobs')}>
      <View style={pageStyles.content}>
        <WrapRow>
          <Searchbar
            placeholder={t('jobs.search')}
            accessibilityLabel={t('jobs.search')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          <ActionButton
            kind="main"
            icon="plus"
            label={t('jobs.new')}
            onPress={() => navigation.navigate('JobForm', {})}
          />
        </WrapRow>
        <ErrorMessage error={error} />
      </View>
      <FlatList
        data={searchJobs(jobs, query)}
        renderItem={({item}) => <JobCard job={item} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.content, styles.list]}
        ListEmptyComponent={
          <EmptyMessage
            icon="map-marker-path"
            text={
              jobs.length > 0 ? t('jobs.noMatch', {query}) : t('jobs.empty')
            }
          />
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  search: {flex: 1, minWidth: 200, borderRadius: CORNER},
  list: {paddingTop: 0},
});
