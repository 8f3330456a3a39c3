import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../../nativeViews';
import {fileUri} from '../fileUri';

export const PdfView = ({path, onError}: PdfViewProps) => (
  <Pdf
    source={{uri: fileUri(path)}}
    style={styles.pages}
    fitPolicy={fitWidth}
    maxScale={5}
    // In place of an untranslated download percentage.
    renderActivityIndicator={() => <></>}
    onError={() => onError()}
  />
);

const fitWidth = 0;

const styles = StyleSheet.create({pages: {flex: 1}});
