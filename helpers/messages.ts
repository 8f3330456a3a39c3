export interface Message {
  id: string;
  defaultMessage: string;
}

/** Declares a folder's English text. `npm run messages` copies it to i18n/en.ts. */
export const scopedMessages = <Key extends string>(
  scope: string,
  english: Record<Key, string>,
) => {
  const messages = {} as Record<Key, Message>;
  for (const key of Object.keys(english) as Key[]) {
    messages[key] = {id: `${scope}.${key}`, defaultMessage: english[key]};
  }
  return messages;
};
