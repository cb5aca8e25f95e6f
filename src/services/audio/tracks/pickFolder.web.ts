import type { PickedFile } from './types';

const pickedOf = (file: File): PickedFile => ({
  name: file.name,
  folder: file.webkitRelativePath.split('/').slice(0, -1).join('/'),
  uri: '',
  size: file.size,
  file,
});

/** A browser lists the subfolders itself, so there is one step. Null if the trainee cancels. */
export async function pickAudioFolder(): Promise<Iterable<PickedFile[]> | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    webkitdirectory: true,
    hidden: true,
  });
  // Safari reports no choice from an input that is outside the page.
  document.body.append(input);
  try {
    return await new Promise((resolve) => {
      input.onchange = () => resolve([Array.from(input.files ?? [], pickedOf)]);
      input.oncancel = () => resolve(null);
      input.click();
    });
  } finally {
    input.remove();
  }
}
