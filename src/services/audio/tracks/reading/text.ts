import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** Playlists and older tags do not say how they are encoded. What is not valid Unicode is Windows-1252. */
export function decodeUnlabelled(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes, 'utf-8');
  return text.includes('\ufffd') ? legacyHookDecode(bytes, 'windows-1252') : text;
}

/** music-metadata reads an older tag as Latin-1, one character a byte, so its bytes can be decoded again. */
export const redecodeLatin1 = (text: string): string =>
  /^[\0-\xff]*$/.test(text)
    ? decodeUnlabelled(Uint8Array.from(text, (letter) => letter.charCodeAt(0)))
    : text;
