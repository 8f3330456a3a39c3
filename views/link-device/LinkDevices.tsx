import {useCallback, useState} from 'react';
import type {FC} from 'react';
import {View} from 'react-native';
import * as yup from 'yup';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {FormScreen} from '../../components/forms/FormScreen';
import {useRules} from '../../components/forms/rules';
import {useForm} from '../../components/forms/useForm';
import {useLeaveForm} from '../../components/forms/useLeaveForm';
import {Block, Inline} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {unitOfDevice, unitOfLabel} from '../../domain/handover/unit';
import type {Handover} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {space, themedStyles} from '../../helpers/theme';
import type {CameraProblem} from '../../platform/nativeViews';
import {lookUpUnit} from '../../store/handover';
import {useAppDispatch} from '../../store/hooks';
import {CameraNotice} from '../label-scanner/CameraNotice';
import {LabelCamera} from '../label-scanner/LabelCamera';
import {NetworkDevices} from '../unit/NetworkDevices';
import {UnitFields} from '../unit/UnitFields';
import {typedUnit, unitFieldRules, unitValues} from '../unit/unitForm';
import {CurrentPosition, LastLink} from './LinkingBars';
import {messages} from './messages';
import {useLinking} from './useLinking';
import type {Offer} from './useLinking';

type Method = Handover['source'];
const methods: Method[] = ['label', 'scan', 'typed'];

interface LinkDevicesProps {
  jobId: string;
  /** The position to begin with. */
  pointId: string;
  method: Method;
}

export const LinkDevices: FC<LinkDevicesProps> = ({
  jobId,
  pointId,
  method: firstMethod,
}) => {
  const t = useTranslate();
  const styles = useLook();
  const dispatch = useAppDispatch();
  const linking = useLinking(jobId, pointId);
  const [method, setMethod] = useState(firstMethod);
  const [problem, setProblem] = useState<CameraProblem>();
  const onProblem = useCallback((cause: CameraProblem) => {
    setProblem(cause);
    setMethod('typed');
  }, []);

  // It lives here, so that typed text outlasts a look at the camera or the network.
  const form = useForm({
    initialValues: unitValues(),
    schema: yup.object(unitFieldRules(t, useRules())),
    onSubmit: values => {
      const {unit, doubt} = typedUnit(values);
      return offer({...dispatch(lookUpUnit(unit)), doubt, source: 'typed'});
    },
  });
  const offer = async (offered: Offer): Promise<void> => {
    if (await linking.offer(offered)) {
      form.resetForm();
    }
  };

  const title = t(messages.title);
  const leave = useLeaveForm(form);
  const done = {
    label: t(messages.done),
    onPress: async () => (await leave()) || setMethod('typed'),
  };
  const footer = linking.last && <LastLink {...linking} />;
  if (!linking.point) {
    return (
      <Screen
        title={title}
        cancel={done}
        footer={
          <>
            {footer}
            <Button kind="primary" {...done} />
          </>
        }>
        <EmptyState icon="check-circle" title={t(messages.finished)} />
      </Screen>
    );
  }

  const header = (
    <Block>
      <CurrentPosition {...linking} />
      <Inline>
        {methods.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(messages[`method.${option}`])}
            selected={option === method}
            onPress={() => {
              setProblem(undefined);
              setMethod(option);
            }}
          />
        ))}
      </Inline>
    </Block>
  );

  if (method === 'typed') {
    return (
      <FormScreen
        title={title}
        form={form}
        submitLabel={t(messages.link)}
        leaveLabel={done.label}
        footer={footer}>
        {header}
        {problem && <CameraNotice problem={problem} />}
        <UnitFields key={linking.point.id} serialFirst />
      </FormScreen>
    );
  }

  return (
    <Screen fixed title={title} cancel={done} footer={footer}>
      <View style={styles.header}>{header}</View>
      {method === 'label' ? (
        <LabelCamera
          onProblem={onProblem}
          onLabel={({label, doubt}) =>
            offer({
              ...dispatch(lookUpUnit(unitOfLabel(label))),
              doubt,
              source: 'label',
            })
          }
        />
      ) : (
        <NetworkDevices
          jobId={jobId}
          onPick={device =>
            offer({unit: unitOfDevice(device), device, source: 'scan'})
          }
        />
      )}
    </Screen>
  );
};

const useLook = themedStyles(colours => ({
  header: {
    padding: space.l,
    paddingBottom: space.m,
    borderBottomWidth: 1,
    borderColor: colours.divider,
  },
}));
