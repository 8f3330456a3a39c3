import {deviceJson} from '../../desktop/commands/scanOutput';
import {rowsAfter} from '../../tests/support/datagrams';
import {publishedReplies} from '../../tests/support/replies';

if (publishedReplies.length === 0) {
  test.todo('skipped: the published replies are not beside this checkout');
}

for (const {file, sender, bytes, macFrom, ...reply} of publishedReplies) {
  test(`${file} gives the values in its index`, () => {
    const {isCamera, ...values} = reply.expect;
    const macInferred = /^(uuid|endpoint)/.test(macFrom ?? '');
    expect(rowsAfter([[sender, bytes]]).map(deviceJson)).toMatchObject(
      isCamera ? [{...values, macInferred, protocols: [reply.protocol]}] : [],
    );
  });
}
