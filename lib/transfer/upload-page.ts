/** The page that a computer's browser opens. It holds only the app's own text. */
import i18next, { t } from 'i18next';

import { DOCUMENT_TYPES, LIMITS } from '@/core/reader/limits';

import { PALETTES } from '../theme/palette';
import type { Palette } from '../theme/palette';
import { PACK_EXTENSION } from './file-rules';

function variables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

const STYLE = `
:root { ${variables(PALETTES.light)} color-scheme: light dark; }
@media (prefers-color-scheme: dark) { :root { ${variables(PALETTES.dark)} } }
body { margin: 0; background: var(--page); color: var(--ink); font: 16px/1.5 system-ui, sans-serif; }
main { max-width: 480px; margin: 6vh auto; padding: 0 12px; }
form, li { display: grid; gap: 16px; padding: 16px; border-radius: 8px; background: var(--card); }
label { display: grid; gap: 4px; color: var(--muted); }
input, button { min-width: 0; padding: 10px 12px; border: 1px solid var(--rule); border-radius: 8px; font: inherit; }
input { background: var(--well); color: var(--ink); }
input[type=file] { padding: 32px 12px; border-style: dashed; }
button { border: 0; background: var(--accent); color: var(--on-accent); font-weight: 600; cursor: pointer; }
button:disabled { opacity: 0.4; }
ul { padding: 0; }
li { gap: 0; margin-top: 8px; overflow-wrap: anywhere; }
li small { color: var(--muted); font-size: 14px; }
.taken small { color: var(--correct); }
.refused small { color: var(--wrong); }`;

const SCRIPT = `
const form = document.forms[0];

function ask(method, file, onProgress) {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open(method, '/files/' + encodeURIComponent(file.name));
    request.setRequestHeader('X-Code', form.code.value);
    request.setRequestHeader('X-Size', file.size);
    request.upload.onprogress = onProgress;
    request.onloadend = () => resolve(request);
    request.send(method === 'PUT' ? file : null);
  });
}

async function upload(file) {
  const row = document.createElement('li');
  const state = document.createElement('small');
  row.append(file.name, state);
  document.querySelector('ul').prepend(row);
  let reply = await ask('GET', file);
  if (reply.status === 200)
    reply = await ask('PUT', file, ({ loaded, total }) => {
      state.textContent = loaded < total ? Math.floor((100 * loaded) / total) + '%' : TEXT.importing;
    });
  row.className = reply.status === 201 ? 'taken' : 'refused';
  state.textContent = reply.responseText || TEXT.lost;
  return reply.status;
}

form.onsubmit = async (event) => {
  event.preventDefault();
  form.send.disabled = true;
  let isWrongCode = false;
  for (const file of [...form.files.files]) isWrongCode = isWrongCode || (await upload(file)) === 403;
  if (isWrongCode) form.code.select();
  else form.files.value = '';
  form.send.disabled = false;
};`;

export function uploadPage(): string {
  const text = { importing: t('transfer.importing'), lost: t('transfer.page.lost') };
  const accepted = [...DOCUMENT_TYPES.map((type) => `.${type}`), PACK_EXTENSION].join();
  return `<!doctype html>
<html lang="${i18next.language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${t('common.appName')}</title>
<style>${STYLE}</style>
<main>
  <h1>${t('transfer.title')}</h1>
  <form>
    <label>${t('transfer.page.code')}
      <input name="code" required autofocus inputmode="numeric" pattern="[0-9]{6}" autocomplete="off">
    </label>
    <label>${t('transfer.accepts', { size: LIMITS.file })}
      <input name="files" type="file" required multiple accept="${accepted}">
    </label>
    <button name="send">${t('transfer.page.send')}</button>
  </form>
  <ul aria-live="polite"></ul>
</main>
<script>const TEXT = ${JSON.stringify(text)};${SCRIPT}</script>
</html>`;
}
