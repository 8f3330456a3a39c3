import * as yup from 'yup';
import {useForm} from '../../components/forms/useForm';
import {maxPorts, parsePorts, parseTarget} from '../../domain/ports';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';

interface Typed {
  host: string;
  ports: string;
}

/** A pasted link's own port is checked along with those typed. */
const portsText = ({host = '', ports = ''}: Partial<Typed>) => {
  const port = parseTarget(host)?.port;
  const typed = parsePorts(ports);
  return !port || (!typed.problem && typed.ports.includes(port))
    ? ports
    : [ports.trim(), port].filter(Boolean).join(', ');
};

export const usePortForm = (
  initialValues: Typed,
  onRun: (host: string, ports: number[]) => void,
) => {
  const t = useTranslate();
  const form = useForm({
    initialValues,
    schema: yup.object({
      host: yup
        .string()
        .default('')
        .test(
          'host',
          t(messages['host.wrong'], {example: '192.168.1.20'}),
          text => parseTarget(text) !== undefined,
        ),
      ports: yup
        .string()
        .default('')
        .test('ports', (_, {parent, createError}) => {
          const typed = parsePorts(portsText(parent));
          return (
            !typed.problem ||
            createError({
              // A function, or yup would fill in any `${…}` that was typed.
              message: () =>
                t(messages[`ports.${typed.problem}`], {
                  part: typed.part.slice(0, 20),
                  max: maxPorts,
                }),
            })
          );
        }),
    }),
    onSubmit(values) {
      const host = parseTarget(values.host)?.host;
      const ports = portsText(values);
      const typed = parsePorts(ports);
      if (host && !typed.problem) {
        // Shows what is being checked, and takes a pasted password off the screen.
        void form.setValues({host, ports});
        onRun(host, typed.ports);
      }
    },
  });
  return form;
};
