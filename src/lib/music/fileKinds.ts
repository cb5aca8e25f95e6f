import { musicLimits } from '@/types/music';
import { sizeText } from './trackText';

/** Pictures, notes and system files, which lie beside the music in most folders. */
const COMPANION =
  /\.(jpe?g|png|gif|bmp|webp|heic|tiff?|svg|ico|txt|nfo|log|cue|lrc|srt|pdf|rtf|docx?|html?|xml|json|md5|sfv|ffp|accurip|db|ini|url|lnk|plist|itl|zip)$/i;

export const isHidden = (name: string): boolean => /^(\.|__MACOSX$|@eaDir$|\$RECYCLE\.BIN$)/.test(name);

/** Whether a folder's file is passed over without a word. The chosen folder itself may be a hidden one. */
export const isClutter = ({ name, folder }: { name: string; folder: string }): boolean =>
  COMPANION.test(name) || [...folder.split('/').slice(1), name].some(isHidden);

export const isPlaylist = (name: string): boolean => /\.m3u8?$/i.test(name);

export function checkFileSize(bytes = 0, limit = musicLimits.fileBytes): void {
  if (bytes > limit) throw new Error(`It is larger than ${sizeText(limit)}.`);
}
