import type { HttpsFunction } from 'firebase-functions/https';
import { MAX_VISITOR_BYTES } from '@schemas/web-chat';
import { HttpRefusal, publicEndpoint } from '../../core/http';
import { rateLimit } from '../../core/rate-limit';
import type { Server } from '../../core/server';
import { readSettings } from '../settings';
import { networkOf } from './network';
import { MAX_JSON_BYTES, readVisitorRequest } from './request';
import { newVisitorToken, visitorOfToken } from './token';
import { answerVisitor } from './visitor-chat';

export function createWebChat(server: Server): HttpsFunction {
  // A network address may be a whole office or mobile operator, so its share is a crowd's.
  const spend = {
    networkRequest: rateLimit({ burst: 1000, perSecond: 50 }),
    networkWrite: rateLimit({ burst: 120, perSecond: 2 }),
    networkBytes: rateLimit({ burst: 10 * MAX_VISITOR_BYTES, perSecond: 100_000 }),
    visitorWrite: rateLimit({ burst: 30, perSecond: 0.5 }),
    companyWrite: rateLimit({ burst: 2000, perSecond: 50 }),
  };
  const maxBytes = MAX_VISITOR_BYTES + MAX_JSON_BYTES;

  return publicEndpoint(
    { maxBytes, memory: '2GiB', concurrency: 15, maxInstances: 40 },
    async (http) => {
      const { companyId, header, setResponseHeader } = http;
      // Any page may read a refusal, so the widget can say why. No request carries cookies.
      setResponseHeader('Access-Control-Allow-Origin', '*');
      const network = `${companyId} ${networkOf(header('x-forwarded-for'))}`;
      spend.networkRequest(network);

      const { web, visitorKey } = await readSettings(server.db, companyId);
      if (!visitorKey || !web?.origins.includes(header('origin') ?? '')) {
        throw new HttpRefusal(403, 'This website is not listed in the dashboard');
      }
      const request = readVisitorRequest(http.body);
      if (request.do === 'start') return { token: newVisitorToken(visitorKey) };

      const address = visitorOfToken(visitorKey, request.token);
      if (!address) throw new HttpRefusal(401, 'The token is wrong');
      if (request.do === 'send' || request.do === 'react') {
        spend.visitorWrite(address);
        spend.networkWrite(network);
        spend.networkBytes(network, http.body.length);
        spend.companyWrite(companyId);
      }
      return answerVisitor(server, { companyId, channel: 'web', address }, request);
    },
  );
}
