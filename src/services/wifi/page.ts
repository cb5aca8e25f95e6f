import { palette, type Palette } from '@/data/palette';
import { MAX_BACKUP_BYTES, TOO_LARGE } from '@/types/backup';

const colours = ({ page, card, strong, second, danger }: Palette): string =>
  `:root { --page: ${page}; --card: ${card}; --strong: ${strong}; --second: ${second}; --danger: ${danger} }`;

/** The one page that the phone serves. It holds none of the trainee's data, and loads nothing else. */
export const PAGE = String.raw`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Pull-Up Coach backup</title>
<style>
  ${colours(palette.light)}
  @media (prefers-color-scheme: dark) { ${colours(palette.dark)} }
  body { background: var(--page); color: var(--strong); font: 1rem/1.5 system-ui, sans-serif; margin: 0 }
  main { display: grid; gap: 12px; grid-template-columns: minmax(0, 1fr); margin: 8vh auto; max-width: 26rem; padding: 16px }
  h1 { font: 600 2rem/1.2 Georgia, serif; margin: 0 }
  p { color: var(--second); margin: 0 }
  label { font-weight: 700; margin-top: 16px }
  input, button { border: 1px solid var(--second); border-radius: 12px; min-height: 48px; padding: 8px 16px; font: inherit }
  input { background: var(--card); color: inherit; font: 1.5rem ui-monospace, monospace; letter-spacing: .2em }
  button { background: var(--card); color: inherit; cursor: pointer; font-weight: 700 }
  button:active, button:disabled { opacity: .6 }
  #download { background: var(--strong); color: var(--page) }
  .failed { color: var(--danger) }
</style>
<main>
  <p>Pull-Up Coach</p>
  <h1>Wi-Fi backup</h1>
  <p>Keep the Wi-Fi backup screen open on the phone.</p>
  <label for="code">Code on the phone</label>
  <input id="code" inputmode="numeric" autocomplete="off" autofocus>
  <button id="download">Download backup</button>
  <button id="upload">Upload a backup</button>
  <input id="file" type="file" hidden>
  <p id="outcome" role="status"></p>
</main>
<script>
  const byId = (id) => document.getElementById(id);
  const say = (text, className = '') => Object.assign(byId('outcome'), { textContent: text, className });

  async function send(path, options) {
    const code = byId('code').value.replace(/\D/g, '');
    if (code.length !== 6) throw new Error('Enter the six-digit code that the phone shows.');
    const response = await fetch(path, { ...options, headers: { 'X-Code': code } }).catch(() => {
      throw new Error('The phone did not answer. Check its screen, and open the address that it shows.');
    });
    if (!response.ok) throw new Error(await response.text());
    return response;
  }

  const reporting = (work) => async () => {
    const buttons = document.querySelectorAll('button');
    buttons.forEach((button) => (button.disabled = true));
    await work().then(say, (error) => say(error.message, 'failed'));
    buttons.forEach((button) => (button.disabled = false));
  };

  byId('download').onclick = reporting(async () => {
    const response = await send('/backup');
    const download = /"(.+)"/.exec(response.headers.get('Content-Disposition'))[1];
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download }).click();
    return 'Downloaded ' + download;
  });

  byId('upload').onclick = () => byId('file').click();
  byId('file').onchange = reporting(async () => {
    const [body] = byId('file').files;
    byId('file').value = '';
    // The phone hangs up on a refused upload, and a browser that is still sending never reads why.
    if (body.size > ${MAX_BACKUP_BYTES}) throw new Error(${JSON.stringify(TOO_LARGE)});
    await send('/code');
    say('Sending. Confirm the restore on the phone.');
    return (await send('/backup', { method: 'POST', body })).text();
  });
</script>
</html>`;
