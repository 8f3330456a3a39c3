import type {NativeViews} from '../../nativeViews';
import {CodeScanner} from './CodeScanner';
import {DatePicker} from './DatePicker';
import {PdfView} from './PdfView';
import {PhotoCamera} from './PhotoCamera';
import {WebPage} from './WebPage';

/**
 * Metro loads an import where it is first used, so wrapped like this no view's
 * library is evaluated until a screen shows it.
 */
export const phoneViews: NativeViews = {
  CodeScanner: props => <CodeScanner {...props} />,
  PhotoCamera: props => <PhotoCamera {...props} />,
  PdfView: props => <PdfView {...props} />,
  WebPage: props => <WebPage {...props} />,
  DatePicker: props => <DatePicker {...props} />,
};
