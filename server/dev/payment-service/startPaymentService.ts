import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { getListeningPort } from '../network.ts';
import { contractRoutes } from './contractRoutes.ts';
import { FaultInjector, faultRatesSchema } from './faults.ts';
import { Ledger } from './Ledger.ts';
import { pageRoutes } from './pageRoutes.ts';
import { WebhookSender, type WebhookTarget } from './WebhookSender.ts';

interface PaymentServiceOptions {
  apiKey: string;
  webhook: WebhookTarget;
  /** The default is loopback. */
  host?: string;
  /** The host name in the links that users open. The default is `host`. */
  publicHost?: string;
  /** The default is a free port. */
  port?: number;
  /** Without it, the records last as long as the process. */
  dataDirectory?: string;
}

export interface PaymentService {
  url: string;
  ledger: Ledger;
  faults: FaultInjector;
  close(): Promise<void>;
}

/** Starts a stand-in for the operator's payment service. */
export async function startPaymentService(options: PaymentServiceOptions): Promise<PaymentService> {
  const { apiKey, webhook, host = '127.0.0.1', publicHost = host, port = 0, dataDirectory } = options;
  const faults = new FaultInjector();
  const ledger = new Ledger(faults, dataDirectory);
  const app = Fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  const getPublicUrl = (): string => `http://${publicHost}:${getListeningPort(app.server)}`;

  app.setValidatorCompiler(validatorCompiler);
  await app.register(contractRoutes, { apiKey, ledger, faults, getPublicUrl });
  await app.register(pageRoutes, { ledger, webhookSender: new WebhookSender(webhook, faults) });
  app.get('/control/records', () => ledger.listRecords());
  app.put('/control/faults', { schema: { body: faultRatesSchema } }, (request) => {
    faults.setRates(request.body);
    return request.body;
  });
  await app.listen({ host, port });

  return { url: getPublicUrl(), ledger, faults, close: () => app.close() };
}
