import { selectPushBatch, selectUpload } from './selection';
import { buildEntry } from '../../../testing/factories';

const buildPhotoEntry = (op, overrides) => buildEntry({ jobId: 'a', entity: 'photo', op, ...overrides });

describe('selectPushBatch', () => {
  test('an entry in backoff blocks only the later entries of its job', () => {
    const entries = [
      buildEntry({ jobId: 'a' }),
      buildEntry({ jobId: 'a', nextAttemptAt: 1000 }),
      buildEntry({ jobId: 'a' }),
      buildEntry({ jobId: 'b' }),
    ];
    expect(selectPushBatch(entries, 0)).toEqual([entries[0], entries[3]]);
  });

  test('an upload in backoff blocks nothing', () => {
    const note = buildEntry({ jobId: 'a' });
    expect(selectPushBatch([buildPhotoEntry('create', { nextAttemptAt: 1000 }), note], 0)).toEqual([note]);
  });

  test('holds at most 200 entries', () => {
    const entries = Array.from({ length: 201 }, () => buildEntry());
    expect(selectPushBatch(entries, 0)).toHaveLength(200);
  });

  test('sends a very large entry alone', () => {
    const largeEntry = buildEntry({ payload: { note: 'x'.repeat(200_000) } });
    expect(selectPushBatch([largeEntry, buildEntry()], 0)).toEqual([largeEntry]);
  });
});

describe('selectUpload', () => {
  test('waits for the job to exist on the server', () => {
    const entries = [buildEntry({ jobId: 'a', entity: 'job' }), buildPhotoEntry('create')];
    expect(selectUpload(entries, 0)).toBeUndefined();
  });

  test('waits for an earlier deletion that frees one of the ten photos', () => {
    expect(selectUpload([buildPhotoEntry('delete'), buildPhotoEntry('create')], 0)).toBeUndefined();
  });

  test('passes over an upload in backoff', () => {
    const entries = [buildPhotoEntry('create', { nextAttemptAt: 1000 }), buildPhotoEntry('create')];
    expect(selectUpload(entries, 0)).toBe(entries[1]);
  });
});
