import {compactTyped} from './typed';

const address =
  /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?)(?::(\d{1,5}))?((?:\/[\w.~%-]*)*)$/i;

/**
 * A typed server address as `scheme://host[:port][/path]`, https unless given.
 * Undefined for one with a login, a query or a fragment.
 */
export const parseWebAddress = (text: string): string | undefined => {
  const match = address.exec(compactTyped(text).replace(/[İı]/g, 'i'));
  if (!match) {
    return undefined;
  }
  const [, scheme = 'https', host, port, path] = match;
  if (port && (Number(port) < 1 || Number(port) > 65535)) {
    return undefined;
  }
  const origin = `${scheme}://${host}${port ? `:${port}` : ''}`;
  return origin.toLowerCase() + path.replace(/\/+$/, '');
};
