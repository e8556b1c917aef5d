import { decodeChildRecords, encodeChildRecords } from './childRecords';
import { buildDocument, buildReport } from '../../../testing/factories';

const jobId = 'job';
const encodeAndDecode = (children) => decodeChildRecords(encodeChildRecords(children), jobId);

test('restores nested records and empty lists', () => {
  const children = {
    reports: [buildReport({ jobId }), buildReport({ jobId, lat: 34.1 })],
    documents: [buildDocument({ jobId })],
    photos: [],
  };
  expect(encodeAndDecode(children)).toEqual(children);
});

test('keeps a property that the first record lacks', () => {
  expect(encodeAndDecode({ photos: [{ id: 'a' }, { id: 'b', width: 1600 }] }).photos).toEqual([
    { jobId, id: 'a', width: null },
    { jobId, id: 'b', width: 1600 },
  ]);
});
