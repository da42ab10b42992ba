import { textRecord, uriRecord } from '../../dev/sampleRecords';
import { contentKindsOnTag, unwritableReason } from './inspectTag';
import { TNF } from './ndef';

const ORIGIN = 'https://tapeko.test';
const MEMO_LINK_BYTES = 44 + 'tapeko.test'.length;

function tagWith(changes) {
  return {
    uid: '04A1',
    access: 'writable',
    capacity: 137,
    records: [],
    ...changes,
  };
}

test.each([
  ['tapekoLink', uriRecord(`${ORIGIN}/m/abc`)],
  ['text', textRecord('Keys')],
  ['webLink', uriRecord('https://example.com/m/abc')],
  ['phoneNumber', uriRecord('tel:112')],
  ['contact', { tnf: TNF.mime, type: 'text/x-vCard', payload: [1] }],
  ['wifi', { tnf: TNF.mime, type: 'application/vnd.wfa.wsc', payload: [1] }],
  ['app', { tnf: TNF.external, type: 'android.com:pkg', payload: [1] }],
  ['other', { tnf: TNF.external, type: 'example.com:door', payload: [1] }],
])('a tag that holds %s says so', (kind, record) => {
  expect(contentKindsOnTag(tagWith({ records: [record] }), ORIGIN)).toEqual([
    kind,
  ]);
});

test('empty records and empty texts leave a tag blank', () => {
  const records = [{ tnf: TNF.empty, type: '', payload: [] }, textRecord(' ')];

  expect(contentKindsOnTag(tagWith({ records }), ORIGIN)).toEqual([]);
});

test.each([
  [{ access: 'readOnly' }, 'readOnly'],
  [{ access: 'unsupported' }, 'unsupported'],
  [{ capacity: MEMO_LINK_BYTES - 1 }, 'tooSmall'],
  [{ capacity: MEMO_LINK_BYTES }, null],
  [{ access: 'unformatted', capacity: null }, null],
])('a tag with %j has the unwritable reason %s', (changes, reason) => {
  expect(unwritableReason(tagWith(changes), ORIGIN)).toBe(reason);
});
