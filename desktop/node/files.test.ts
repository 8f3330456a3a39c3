import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {testFilesContract} from '../../tests/support/filesContract';
import {nodeFiles} from './files';

const scratch = mkdtempSync(join(tmpdir(), 'files-'));
afterAll(() => rmSync(scratch, {recursive: true}));

testFilesContract(() => [nodeFiles, mkdtempSync(join(scratch, 'test-'))]);
