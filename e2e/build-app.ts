import { execFileSync } from 'node:child_process';

export default function buildApp() {
  const script = "require('./tools/web/export-web.ts').ensureWebApp()";
  execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], { stdio: 'inherit' });
}
