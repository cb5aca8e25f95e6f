// Writes the cue sounds in assets/sounds. Run it after changing a note below.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const RATE = 22_050;

/** A struck bar: a few overtones that die away faster than the note, pitched to carry over music. */
function strike(hertz, decaySec, seconds) {
  const overtones = [1, 0.35, 0.15];
  const tone = overtones.reduce(
    (total, share, index) =>
      total +
      share *
        Math.sin(2 * Math.PI * hertz * (index + 1) * seconds) *
        Math.exp((-seconds * (index + 1)) / decaySec),
    0,
  );
  return seconds < 0 ? 0 : tone * Math.min(1, seconds / 0.004);
}

const tick = (at) => ({ at, hertz: 880, decaySec: 0.07, gain: 0.55 });
const chime = (at) => [
  { at, hertz: 1175, decaySec: 0.2, gain: 0.45 },
  { at: at + 0.12, hertz: 1760, decaySec: 0.24, gain: 0.45 },
];

function write(name, lengthSec, notes, rate = RATE) {
  const count = Math.round(lengthSec * rate);
  const wav = Buffer.alloc(44 + count * 2);
  wav.write('RIFF....WAVEfmt ');
  wav.writeUInt32LE(wav.length - 8, 4);
  // 16-bit mono PCM.
  [16, 0x10001, rate, rate * 2, 0x100002].forEach((field, index) => wav.writeUInt32LE(field, 16 + index * 4));
  wav.write('data', 36);
  wav.writeUInt32LE(count * 2, 40);
  for (let index = 0; index < count; index++) {
    const seconds = index / rate;
    const level = notes.reduce(
      (total, { at, hertz, decaySec, gain }) => total + gain * strike(hertz, decaySec, seconds - at),
      0,
    );
    wav.writeInt16LE(Math.round(level * Math.min(1, (lengthSec - seconds) / 0.1) * 32_767), 44 + index * 2);
  }
  writeFileSync(`assets/sounds/${name}.wav`, wav);
}

// The chime's place in count_in is COUNT_IN_MS in src/services/audio/cues/cueRun.ts.
write('count_in', 4.6, [tick(0.5), tick(1.5), tick(2.5), ...chime(3.5)]);
write('rest_end', 1.1, chime(0));
write('tick', 0.3, [tick(0)]);
write('set_over', 0.9, [
  { at: 0, hertz: 880, decaySec: 0.16, gain: 0.45 },
  { at: 0.18, hertz: 587, decaySec: 0.2, gain: 0.5 },
]);
write('rest_silent', 0.2, []);
// It must outlast the longest phrase.
write('hush', 7, [], 8000);
