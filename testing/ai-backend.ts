import { startScratchBackend } from '@/tools/trial/scratch-backend';

import { corePacks } from './helpers';
import { startLoopback, startModel } from './loopback';

/** The real server and a member, for the enclosing tests, with the named engines on loopback. */
export function aiBackend(...engines: ('model' | 'mt' | 'standIn')[]) {
  const packs = corePacks();
  const rig = {};
  beforeAll(async () => {
    const [model, mt] = await Promise.all([startModel(), startLoopback()]);
    const backend = await startScratchBackend({
      packs,
      env: {
        ...(engines.includes('model') && model.env),
        ...(engines.includes('mt') && { MT_URL: `${mt.url}/mt/`, MT_KEY: 'mt-key' }),
      },
      ...(!engines.includes('standIn') && { standIn: undefined }),
    });
    const member = await backend.signUp();
    await member.setMembership('active');
    const post = (kind, input, { language = 'zh', headers = {} } = {}) =>
      member.http.post(`/ai/${kind}`, { input, language }, { headers });
    Object.assign(rig, { model, mt, backend, post });
  });
  afterAll(() => Promise.all([rig.backend, rig.model, rig.mt].map(({ stop }) => stop())));
  return rig;
}
