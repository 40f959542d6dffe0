/** The backend as the commands run it, set up from the environment. */
import { z } from 'zod';

import { lexiconOf } from '@/core/spanish/checker/lexicon/lexicon';
import type { Api } from '@/server/api';
import { createServer } from '@/server/server';
import type { Settings } from '@/server/settings';

import type { BuiltPack } from '../packs/build-packs';
import { openPackFile } from '../packs/open-packs';
import { dataDir, packsDir } from '../paths';
import { refuseProxies } from '../trial/refuse-proxies';
import { sandboxStore } from '../trial/sandbox-store';
import { standIn } from '../trial/stand-in';

interface BackendOptions {
  settings: Settings;
  packs: BuiltPack[];
  webDir?: string;
  /** A local trial has sandbox purchases and the AI stand-in unless they are switched off. */
  isTrial: boolean;
}

function isOn(name: 'SANDBOX_PURCHASES' | 'AI_STAND_IN', byDefault: boolean): boolean {
  const { data } = z.stringbool().default(byDefault).safeParse(process.env[name]);
  if (data === undefined) throw new Error(`${name} must be on or off`);
  return data;
}

export async function createBackend({
  settings,
  packs,
  webDir,
  isTrial,
}: BackendOptions): Promise<Api> {
  const hasSandbox = isOn('SANDBOX_PURCHASES', isTrial);
  const hasStandIn = isOn('AI_STAND_IN', isTrial);
  if (hasSandbox) console.error('Sandbox purchases are on: membership is free.');
  if (hasStandIn)
    console.error('The AI stand-in is on: features with no engine give sample replies.');
  const opened = await Promise.all(packs.map(({ file }) => openPackFile(file)));
  if (opened.length > 0) lexiconOf(opened).warmUp().catch(console.error);
  const api = await createServer({
    settings,
    webDir,
    dataDir: dataDir(),
    packsDir: packsDir(),
    packs: opened,
    ...(hasSandbox && { stores: { sandbox: sandboxStore } }),
    ...(hasStandIn && { standIn }),
  });
  if (isTrial && (hasSandbox || hasStandIn)) refuseProxies(api);
  return api;
}
