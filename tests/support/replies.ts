import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

const folder = join(__dirname, '../../../shared/replies');

export interface PublishedReply {
  file: string;
  sender: string;
  protocol: string;
  macFrom?: string;
  expect: {isCamera: boolean} & Record<string, unknown>;
  bytes: Buffer;
}

/** Replies of real devices. They are other people's data, so a checkout may lack them. */
export const publishedReplies: PublishedReply[] = existsSync(folder)
  ? JSON.parse(readFileSync(join(folder, 'index.json'), 'utf8'))
      .filter(({protocol}: PublishedReply) => protocol !== 'xm')
      .map((reply: PublishedReply) => ({
        ...reply,
        bytes: readFileSync(join(folder, reply.file)),
      }))
  : [];
