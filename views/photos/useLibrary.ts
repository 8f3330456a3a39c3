import {useCallback, useEffect, useRef, useState} from 'react';
import {useApp} from '../../helpers/app';
import {PermissionError} from '../../platform/permissionError';

/** The phone's photos, a page at a time. `more` also retries a page that failed. */
export const useLibrary = () => {
  const {pictures} = useApp().platform;
  const [uris, setUris] = useState<string[]>([]);
  const [state, setState] = useState<'loading' | 'ready' | 'denied' | 'failed'>(
    'loading',
  );
  const paging = useRef({next: undefined as string | undefined, mayAsk: true});

  const more = useCallback(async () => {
    const {next, mayAsk} = paging.current;
    if (!mayAsk) {
      return;
    }
    paging.current.mayAsk = false;
    setState('loading');
    try {
      const page = await pictures.library(next);
      paging.current = {next: page.next, mayAsk: page.next !== undefined};
      // A photo taken meanwhile shifts the pages, so one can come twice.
      setUris(known => [...new Set([...known, ...page.uris])]);
      setState('ready');
    } catch (error) {
      paging.current.mayAsk = true;
      setState(error instanceof PermissionError ? 'denied' : 'failed');
    }
  }, [pictures]);

  useEffect(() => void more(), [more]);
  return {uris, state, more};
};
