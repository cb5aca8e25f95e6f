import type { IAudioMetadata, ITag } from 'music-metadata';
import { tidyTag } from '@/lib/music/trackText';
import { musicLimits, type Track } from '@/types/music';
import { redecodeLatin1 } from './text';

/** Only what the file has, so that it can be spread over a track. */
export type TrackTags = Partial<Pick<Track, 'title' | 'artist' | 'album' | 'discNumber' | 'trackNumber'>> & {
  gainDb: number | null;
};

type Parsed = Pick<IAudioMetadata, 'common' | 'native'>;

/** R128 aims 5 dB lower than ReplayGain, and counts in 256ths of a decibel. */
const R128 = { stepsPerDb: 256, offsetDb: 5 };

/** Where `artist` is not the first of `artists`, it is the whole credit, such as "A feat. B". */
const artistOf = ({ common: { artist, artists = [] } }: Parsed): string | undefined =>
  artists[0] === artist ? [...new Set(artists)].join(', ') : artist;

/** ID3 keeps some named values in a comment, whose description is then the name. */
function nameAndText({ id, value }: ITag): [string, string] {
  if (typeof value !== 'object' || value === null) return [id, String(value)];
  const { descriptor, text } = value as { descriptor?: string; text?: string };
  return [descriptor ?? id, String(text)];
}

/** From the raw tags: the library's own figure is wrong for a value that lacks its " dB". */
function gainOf({ native }: Parsed): number | null {
  const tags = Object.values(native).flat().map(nameAndText);
  const textOf = (name: string): string => tags.find(([id]) => id.toLowerCase().endsWith(name))?.[1] ?? '';
  const numberOf = (name: string): number => parseFloat(textOf(name).replace(',', '.'));
  const soundCheck = textOf('itunnorm').trim().split(/\s+/).slice(0, 2);
  const gains = [
    numberOf('replaygain_track_gain'),
    numberOf('r128_track_gain') / R128.stepsPerDb + R128.offsetDb,
    -10 * Math.log10(Math.max(...soundCheck.map((field) => parseInt(field, 16))) / 1000),
    numberOf('replaygain_album_gain'),
  ];
  const gain = gains.find((each) => Math.abs(each) <= musicLimits.gainDb);
  return gain === undefined ? null : Math.round(gain * 100) / 100 || 0;
}

const lineOf = (tag = ''): string => tidyTag(redecodeLatin1(tag));

const placeOf = (place: number | null): number | null =>
  place !== null && Number.isSafeInteger(place) && place > 0 ? place : null;

export function trackTagsOf(parsed: Parsed | undefined): TrackTags {
  if (!parsed) return { gainDb: null };
  const { title, album, disk, track } = parsed.common;
  const values = {
    title: lineOf(title),
    artist: lineOf(artistOf(parsed)),
    album: lineOf(album),
    discNumber: placeOf(disk.no),
    trackNumber: placeOf(track.no),
  };
  return {
    ...Object.fromEntries(Object.entries(values).filter(([, value]) => value)),
    gainDb: gainOf(parsed),
  };
}
