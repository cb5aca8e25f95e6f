import { bytesOf } from '@test/backups';
import { openStore } from '@test/stores';
import backupV1 from '../__fixtures__/backup-v1.json';
import storeV1 from '../__fixtures__/store-v1.json';
import { readBackup } from '../backup/readBackup';
import { applyStep } from './step';
import { v2Music } from './v2Music';

test('a format 1 library opens whole, from the device and from a backup', async () => {
  const { maxEffort, ...switches } = backupV1.soundSettings;
  const stored = await openStore(Object.entries(storeV1));
  for (const { data } of [stored, readBackup(bytesOf(backupV1))]) {
    expect(data.tracks).toEqual(backupV1.tracks);
    expect(data.mixes).toEqual([]);
    expect(data.player).toMatchObject({ ...backupV1.player, mixId: null });
    expect(data.soundSettings).toMatchObject({ ...switches, evenLoudness: true });
    expect(data.soundSettings.maxEffortTracks).toEqual([{ trackId: 'song-1', startSec: 42 }]);
  }
});

test('a library with no max-effort track gets none', () => {
  expect(applyStep({ soundSettings: { voice: true, maxEffort: null } }, v2Music)).toEqual({
    soundSettings: { voice: true },
  });
});
