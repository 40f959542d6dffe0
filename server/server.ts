import type { Writable } from 'node:stream';

import cors from '@fastify/cors';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import type { Pack } from '@/core/dictionary/pack';

import { addAccountRoutes, addSessionRoutes } from './accounts/account-routes';
import { requireSignIn } from './accounts/require-sign-in';
import { removeOldTokens } from './accounts/sessions';
import { addAiRoutes } from './ai/ai-routes';
import type { StandIn } from './ai/ai-routes';
import { connectModel } from './ai/model';
import type { Api } from './api';
import { openDatabase } from './database/database';
import { sendFailure } from './failures';
import { addFeedbackRoutes } from './feedback/feedback-routes';
import { everyHour } from './housekeeping';
import { addMediaRoutes } from './media/media-routes';
import { connectStores } from './membership/connect-stores';
import { addMembershipRoutes, addStoreRoutes } from './membership/membership-routes';
import { Memberships } from './membership/memberships';
import type { Stores } from './membership/store';
import { addOcrRoutes } from './ocr/ocr-routes';
import { addOpenApi } from './open-api';
import { addPackRoutes } from './packs/pack-routes';
import { removeOldAttempts } from './rate-limit';
import type { Settings } from './settings';
import { addSyncRoutes } from './sync/sync-routes';
import { addWebApp } from './web-app';

export interface ServerOptions {
  settings: Settings;
  dataDir: string;
  /** The packs offered for download. */
  packsDir: string;
  /** The open packs, for the checker and for grounding a model. */
  packs: Pack[];
  /** The exported web app. Without it the server is the backend alone. */
  webDir?: string;
  /** Stores besides those that the settings name. */
  stores?: Stores;
  standIn?: StandIn;
  log?: Pick<Writable, 'write'>;
}

export async function createServer(options: ServerOptions): Promise<Api> {
  const { settings, packs, standIn, log = process.stderr } = options;
  const stores = { ...(await connectStores(settings)), ...options.stores };
  const db = await openDatabase(settings.DATABASE_URL, options.dataDir);
  const api: Api = Fastify({
    forceCloseConnections: true,
    trustProxy: settings.TRUSTED_PROXIES,
    // Addresses hold the words that users look up, so only failures are logged, by route.
    logger: { level: 'error', stream: log },
  }).withTypeProvider();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendFailure);
  api.addHook('onClose', () => db.destroy());
  await api.register(cors, { origin: settings.APP_ORIGINS });
  await addOpenApi(api);
  await addWebApp(api, options.webDir);

  const memberships = new Memberships(db, stores, (message) => api.log.error(message));
  const engines = { packs, settings, model: connectModel(settings) };

  addPackRoutes(api, options.packsDir);
  addSessionRoutes(api, db);
  addFeedbackRoutes(api, db);
  addOcrRoutes(api, db);
  addStoreRoutes(api, memberships);
  await api.register((signedIn: Api, _, done) => {
    requireSignIn(signedIn, db);
    addAccountRoutes(signedIn, db);
    addSyncRoutes(signedIn, db);
    addMediaRoutes(signedIn, db);
    addMembershipRoutes(signedIn, memberships);
    addAiRoutes(signedIn, { db, memberships, engines, standIn });
    done();
  });
  everyHour(api, () => Promise.all([removeOldTokens(db), removeOldAttempts(db)]));
  return api;
}
