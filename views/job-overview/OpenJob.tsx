import {useMemo} from 'react';
import type {FC} from 'react';
import {FlatList} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Block, Padded} from '../../components/layout';
import {common} from '../../components/messages';
import {Screen} from '../../components/Screen';
import type {JobFile} from '../../domain/job';
import {
  latest,
  latestByPoint,
  orderedPoints,
  plannedModel,
} from '../../domain/jobFacts';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useRoomForPoint} from '../point-editor/useRoomForPoint';
import {IssuedRecords} from '../reports/IssuedRecords';
import {SiteFacts} from '../site-measurement/SiteFacts';
import {JobHeading} from './JobHeading';
import {messages} from './messages';
import {PointRow} from './PointRow';
import type {PointRowProps} from './PointRow';
import {UploadCard} from './UploadCard';

const rowsOf = (file: JobFile): PointRowProps[] => {
  const readings = latestByPoint(file.linkReadings);
  const installed = new Set(file.handovers.map(({pointId}) => pointId));
  const photos = new Map<string, number>();
  for (const {pointId} of file.photos) {
    photos.set(pointId, (photos.get(pointId) ?? 0) + 1);
  }
  return orderedPoints(file.points).map(point => ({
    jobId: file.job.id,
    point,
    model: plannedModel(file.job, point),
    photos: photos.get(point.id) ?? 0,
    reading: readings.get(point.id),
    installed: installed.has(point.id),
  }));
};

export const OpenJob: FC<{file: JobFile}> = ({file}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const hasRoom = useRoomForPoint();
  const rows = useMemo(() => rowsOf(file), [file]);
  const {job} = file;
  const line = latest(file.siteReadings);
  return (
    <Screen
      fixed
      title={t(messages.title)}
      action={{
        label: t(common.edit),
        onPress: () => navigation.push('JobEditor', {job}),
      }}
      footer={
        <Button
          kind="primary"
          icon="plus"
          label={t(messages.addPoint)}
          onPress={() =>
            hasRoom(rows.length) &&
            navigation.push('PointEditor', {jobId: job.id})
          }
        />
      }>
      <FlatList
        data={rows}
        keyExtractor={row => row.point.id}
        renderItem={({item}) => <PointRow {...item} />}
        initialNumToRender={16}
        windowSize={7}
        ListHeaderComponent={
          <Padded>
            <JobHeading file={file} />
            <IssuedRecords brief file={file} />
            <UploadCard file={file} />
            <Block header={t(messages.positions, {count: rows.length})}>
              {rows.length === 0 && (
                <AppText colour="muted">{t(messages.noPositions)}</AppText>
              )}
            </Block>
          </Padded>
        }
        ListFooterComponent={
          <Padded>
            <Block header={t(messages.site)}>
              {line ? (
                <SiteFacts reading={line} />
              ) : (
                <AppText colour="muted">{t(messages['site.none'])}</AppText>
              )}
            </Block>
          </Padded>
        }
      />
    </Screen>
  );
};
