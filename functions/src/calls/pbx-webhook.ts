import type { HttpsFunction } from 'firebase-functions/https';
import { PBX_SECRET_HEADER, pbxEventSchema } from '@schemas/pbx-event';
import { collection, one } from '../core/documents';
import { HttpRefusal, parseJson, publicEndpoint, type PublicRequest } from '../core/http';
import { rateLimit } from '../core/rate-limit';
import { matchesSecretHash } from '../core/secrets';
import type { Server } from '../core/server';
import { takePbxEvent } from './pbx-events';

const MAX_BYTES = 4096;
/** Room for 3,000 employees who each take a call every two minutes. */
const COMPANY_RATE = { burst: 1000, perSecond: 100 };

export function receivePbxEvents(
  server: Server,
  spend = rateLimit(COMPANY_RATE),
): (request: PublicRequest) => Promise<void> {
  return async ({ companyId, body, header }) => {
    const company = one(await collection(server.db, 'companies').doc(companyId).get());
    if (!company || !matchesSecretHash(header(PBX_SECRET_HEADER), company.pbxSecretHash)) {
      throw new HttpRefusal(401, `Wrong company or ${PBX_SECRET_HEADER}`);
    }
    if (company.suspended) throw new HttpRefusal(403, 'The company is suspended');
    spend(companyId);
    await takePbxEvent(server, companyId, parseJson(pbxEventSchema, body));
  };
}

export function createPbxWebhook(server: Server): HttpsFunction {
  return publicEndpoint({ maxBytes: MAX_BYTES }, receivePbxEvents(server));
}
