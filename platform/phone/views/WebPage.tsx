import {useEffect, useState} from 'react';
import {WebView} from 'react-native-webview';
import type {WebPageProps} from '../../nativeViews';
import {phoneWifi} from '../wifi';

/** A device's own web interface. Nothing that the page stores outlives it. */
export const WebPage = ({url, onLoad, onError}: WebPageProps) => {
  const [held, setHeld] = useState(false);
  useEffect(() => {
    const holding = phoneWifi.hold();
    void holding.then(() => setHeld(true));
    return () => void holding.then(release => release());
  }, []);

  return held ? (
    <WebView
      source={{uri: url}}
      incognito
      cacheEnabled={false}
      setSupportMultipleWindows={false}
      // It would look each address up with an outside service.
      fraudulentWebsiteWarningEnabled={false}
      allowsInlineMediaPlayback
      allowsBackForwardNavigationGestures
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={() => onError()}
      // The screen words the error, in the user's language.
      renderError={() => <></>}
    />
  ) : null;
};
