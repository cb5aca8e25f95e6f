import { z } from 'zod';
import { instantSchema } from '@/types/fields';
import type { CloudBackup, RemoteBackup } from '@/types/cloudLink';
import type { DropboxApi } from './api';
import { errorTagOf, expectSuccess, resultOf } from './request';

const pageSchema = z.object({
  entries: z.array(
    z.object({ '.tag': z.string(), name: z.string(), server_modified: instantSchema.optional() }),
  ),
  cursor: z.string(),
  has_more: z.boolean(),
});

/** Dropbox may void a cursor at any time. The listing then starts again, once. */
async function listAll(api: DropboxApi, mayRestart = true): Promise<RemoteBackup[]> {
  const found = new Map<string, RemoteBackup>();
  let answer = await api.rpc('files/list_folder', { path: '' });
  for (;;) {
    if (mayRestart && errorTagOf(answer).startsWith('reset')) return listAll(api, false);
    const { entries, cursor, has_more } = resultOf(pageSchema, answer);
    for (const { '.tag': kind, name, server_modified: modifiedAt } of entries) {
      if (kind === 'file' && modifiedAt && /\.json$/i.test(name)) found.set(name, { name, modifiedAt });
      else found.delete(name);
    }
    if (!has_more) return [...found.values()];
    answer = await api.rpc('files/list_folder/continue', { cursor });
  }
}

/** The app's own folder. An upload never overwrites an earlier backup. */
export const appFolder = (api: DropboxApi): CloudBackup => ({
  list: async () => (await listAll(api)).sort((a, b) => Date.parse(b.modifiedAt) - Date.parse(a.modifiedAt)),
  async upload(name, json) {
    const answer = await api.content(
      'files/upload',
      { path: `/${name}`, mode: 'add', autorename: true },
      json,
    );
    resultOf(z.object({ name: z.string() }), answer);
  },
  download: async (name) => expectSuccess(await api.content('files/download', { path: `/${name}` })).bytes,
});
