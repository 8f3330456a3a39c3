import {createContext, useContext, useMemo, useState} from 'react';
import type {ComponentProps, FC, PropsWithChildren} from 'react';
import {useTranslate} from '../helpers/locale';
import type {ButtonProps} from './Button';
import {DialogBox} from './DialogBox';
import {common} from './messages';

interface Words {
  title: string;
  text?: string;
}

interface Question<Value> extends Words {
  choices: (Pick<ButtonProps, 'label' | 'kind' | 'icon'> & {value: Value})[];
  /** The label of the way out; "Cancel" unless given. */
  cancel?: string;
}

interface Confirmation extends Words {
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

type Shown = ComponentProps<typeof DialogBox> | undefined;

const ShowContext = createContext<(dialog: Shown) => void>(() => {});

/** Draws the one dialog that a screen has open. */
export const DialogHost: FC<PropsWithChildren> = ({children}) => {
  const [dialog, show] = useState<Shown>();
  return (
    <ShowContext value={show}>
      {children}
      {dialog && <DialogBox {...dialog} />}
    </ShowContext>
  );
};

export const useDialogs = () => {
  const show = useContext(ShowContext);
  const t = useTranslate();
  return useMemo(() => {
    /** Resolves to the chosen value, or to undefined on the way out. */
    const choose = <const Value,>({
      choices,
      cancel = t(common.cancel),
      ...words
    }: Question<Value>) =>
      new Promise<Value | undefined>(resolve => {
        const answer = (value?: Value) => () => {
          show(undefined);
          resolve(value);
        };
        show({
          ...words,
          buttons: [
            ...choices.map(({value, ...button}) => ({
              ...button,
              onPress: answer(value),
            })),
            {label: cancel, onPress: answer()},
          ],
          onDismiss: answer(),
        });
      });

    const confirm = async ({
      confirm: label,
      destructive,
      ...question
    }: Confirmation) =>
      (await choose({
        ...question,
        choices: [
          {label, value: true, kind: destructive ? 'danger' : 'primary'},
        ],
      })) ?? false;

    const tell = (words: Words) =>
      choose({...words, choices: [], cancel: t(common.ok)});

    /** Runs a save, tells the user if it fails, and resolves to whether it worked. */
    const saving = async (save: () => Promise<unknown>) => {
      try {
        await save();
        return true;
      } catch {
        void tell({
          title: t(common['notSaved.title']),
          text: t(common['notSaved.text']),
        });
        return false;
      }
    };

    return {choose, confirm, tell, saving};
  }, [show, t]);
};
