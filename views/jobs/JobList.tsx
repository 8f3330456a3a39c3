import {useMemo, useState} from 'react';
import type {FC} from 'react';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {TextBox} from '../../components/forms/TextBox';
import {Padded} from '../../components/layout';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {keyboardAware, Screen} from '../../components/Screen';
import {Waiting} from '../../components/Waiting';
import {foldTyped} from '../../domain/typed';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {JobEntry} from '../../store/job-storage/jobIndex';
import {listJobs} from '../../store/jobs';
import {selectJobEntries} from '../../store/jobsSlice';
import {StorageNotice} from '../storage-notice/StorageNotice';
import {JobRow} from './JobRow';
import {messages} from './messages';

/** Without accents too, which people leave out when they search. */
const searchable = (text: string) =>
  foldTyped(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u0655]/g, '');

/** The jobs whose customer and address hold every word of the query. */
const useSearch = (jobs: JobEntry[], query: string) => {
  const searching = query.trim() !== '';
  const texts = useMemo(
    () =>
      searching
        ? jobs.map(({summary}) =>
            summary ? searchable(`${summary.customer}|${summary.address}`) : '',
          )
        : undefined,
    [jobs, searching],
  );
  const words = query.split(/\s+/).map(searchable);
  return texts
    ? jobs.filter((_, index) =>
        words.every(word => texts[index].includes(word)),
      )
    : jobs;
};

export const JobList: FC = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const listing = useAppSelector(state => state.jobs.listing);
  const jobs = useAppSelector(selectJobEntries);
  const [query, setQuery] = useState('');
  const found = useSearch(jobs, query);

  const create = () =>
    navigation.push('JobEditor', {
      onCreated(jobId) {
        setQuery('');
        navigation.push('JobOverview', {jobId});
      },
    });

  return (
    <Screen
      fixed
      withAd
      title={t(messages.title)}
      footer={
        <Button
          kind="primary"
          icon="plus"
          label={t(messages.new)}
          onPress={create}
        />
      }>
      <FlatList
        {...keyboardAware}
        data={found}
        renderItem={({item}) => <JobRow {...item} />}
        ListHeaderComponent={
          <Padded>
            <StorageNotice />
            {listing === 'loading' && <Waiting label={t(messages.loading)} />}
            {listing === 'failed' && (
              <Notice
                tone="error"
                text={t(messages.failed)}
                action={{
                  label: t(common.retry),
                  onPress: () => dispatch(listJobs()),
                }}
              />
            )}
            {listing === 'ready' && jobs.length === 0 && (
              <EmptyState
                icon="folder-open"
                title={t(messages['empty.title'])}
                text={t(messages['empty.text'])}
              />
            )}
            {jobs.length > 0 && (
              <TextBox
                content="plain"
                label={t(messages.search)}
                hint={found.length === 0 ? t(messages.noMatch) : undefined}
                value={query}
                onChange={setQuery}
              />
            )}
          </Padded>
        }
      />
    </Screen>
  );
};
