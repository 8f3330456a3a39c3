import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Inline} from '../../components/layout';
import type {JobFile} from '../../domain/job';
import {jobStatus} from '../../domain/jobFacts';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {space} from '../../helpers/theme';
import {StatusBadge} from '../jobs/StatusBadge';
import {messages} from './messages';

const steps = [
  {label: messages.measureSite, icon: 'dashboard', screen: 'SiteMeasurement'},
  {label: messages.handover, icon: 'scan', screen: 'HandoverList'},
  {label: messages.reports, icon: 'file-text', screen: 'Reports'},
] as const;

/** Whose job it is, and the way to each later step. */
export const JobHeading: FC<{file: JobFile}> = ({file}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const {id: jobId, customer, address, phone} = file.job;
  return (
    <>
      <View style={styles.words}>
        <Inline>
          <AppText kind="header" role="heading" style={styles.customer}>
            {customer}
          </AppText>
          <StatusBadge status={jobStatus(file)} />
        </Inline>
        {[address, phone && leftToRight(phone)].filter(Boolean).map(line => (
          <AppText key={line} selectable kind="small" colour="muted">
            {line}
          </AppText>
        ))}
      </View>
      <Inline>
        {steps.map(({label, icon, screen}) => (
          <Button
            key={screen}
            grow
            icon={icon}
            label={t(label)}
            onPress={() => navigation.push(screen, {jobId})}
          />
        ))}
      </Inline>
    </>
  );
};

const styles = StyleSheet.create({
  words: {gap: space.xs},
  customer: {flexShrink: 1},
});
