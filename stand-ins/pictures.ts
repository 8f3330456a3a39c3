import {fromBase64} from '@exodus/bytes/base64.js';
import type {Files} from '../platform/files';
import type {Pictures} from '../platform/pictures';

/** A grey JPEG of 64 × 48, for hosts that cannot draw. */
const plainJpeg =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABQODxIPDRQSEBIXFRQYHjIhHhwcHj0sLiQySUBMS0dARkVQWnNiUFVtVkVGZIhlbXd7gYKBTmCNl4x9lnN+gXz/2wBDARUXFx4aHjshITt8U0ZTfHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHx8fHz/wAARCAAwAEADASIAAhEBAxEB/8QAFgABAQEAAAAAAAAAAAAAAAAAAAMB/8QAFRABAQAAAAAAAAAAAAAAAAAAABL/xAAVAQEBAAAAAAAAAAAAAAAAAAAAA//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AMopKilE1aKSooFaKSooFaKSooEaKRooFqKRooFqKRooFqKRooEaKSooFaKSooFaKSooFaKSooH/2Q==';

/** What makes the pictures: the browser draws and resizes real ones. */
export interface Darkroom {
  /** The nth picture in front of the lens, as a JPEG data URI. */
  scene(nth: number): string;
  shrink: Pictures['shrink'];
}

export const bytesOfDataUri = (uri: string) =>
  fromBase64(uri.slice(uri.indexOf(',') + 1));

export const plainDarkroom = (files: Files): Darkroom => ({
  scene: nth => `data:image/jpeg;scene=${nth};base64,${plainJpeg}`,
  async shrink(source, target) {
    await (source.startsWith('data:')
      ? files.writeBytes(target, bytesOfDataUri(source))
      : files.copy(source, target));
    return {width: 64, height: 48};
  },
});
