import { randomUUID } from 'node:crypto';
import { z } from 'zod';

const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_MESSAGES_PER_SECOND = 600;
const MAX_MESSAGE_BYTES = 4_096;
const MAX_RECEIPT_IDS_PER_REQUEST = 1_000;
const RECEIPT_LIFETIME_MS = 86_400_000;
const DEFAULT_PROJECT = '@stand-in/tracker';

const messageSchema = z.looseObject({
  to: z.string(),
  title: z.string().optional(),
  body: z.string().optional(),
  data: z.unknown().optional(),
});
const sendRequestSchema = z.array(messageSchema).max(MAX_MESSAGES_PER_REQUEST);
const receiptRequestSchema = z.object({
  ids: z.array(z.string()).max(MAX_RECEIPT_IDS_PER_REQUEST),
});

type PushMessage = z.infer<typeof messageSchema>;
export type Delivery = PushMessage & { deliveredAt: number };

interface TokenBehavior {
  /** The `details.error` of the ticket or of the receipt of each message to the token. */
  ticketError?: string;
  receiptError?: string;
  project?: string;
}

/** The failure of a whole request. */
export class PushRequestError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly details: unknown;

  constructor(statusCode: number, code: string, details?: unknown) {
    super(code);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

function createErrorResult(token: string, error: string) {
  return { status: 'error', message: `${token}: ${error}`, details: { error } };
}

/** The rules of Expo's push service, with its documented limits. */
export function createPushService(getTime: () => number) {
  /** The messages that reached a device, oldest first. */
  const deliveries: Delivery[] = [];
  const tokenBehaviors = new Map<string, TokenBehavior>();
  const receipts = new Map<string, { receipt: object; createdAt: number }>();
  // A monotonic clock, because tests move `getTime`.
  let recentBatches: { receivedAt: number; size: number }[] = [];

  function enforceRateLimit(size: number): void {
    const receivedAt = performance.now();
    recentBatches = recentBatches.filter((batch) => receivedAt - batch.receivedAt < 1_000);
    const total = recentBatches.reduce((sum, batch) => sum + batch.size, size);
    if (total > MAX_MESSAGES_PER_SECOND) throw new PushRequestError(429, 'TOO_MANY_REQUESTS');
    recentBatches.push({ receivedAt, size });
  }

  function enforceSingleProject(messages: PushMessage[]): void {
    const tokensByProject = Object.groupBy(
      messages.map(({ to }) => to),
      (token) => tokenBehaviors.get(token)?.project ?? DEFAULT_PROJECT,
    );
    if (Object.keys(tokensByProject).length > 1) {
      throw new PushRequestError(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', tokensByProject);
    }
  }

  function issueTicket(message: PushMessage) {
    const behavior = tokenBehaviors.get(message.to);
    if (behavior?.ticketError) return createErrorResult(message.to, behavior.ticketError);

    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES;
    const error = isTooBig ? 'MessageTooBig' : behavior?.receiptError;
    const id = randomUUID();
    const receipt = error ? createErrorResult(message.to, error) : { status: 'ok' };
    receipts.set(id, { receipt, createdAt: getTime() });
    if (!error) deliveries.push({ ...message, deliveredAt: getTime() });
    return { status: 'ok', id };
  }

  return {
    deliveries,
    tokenBehaviors,
    receipts,

    sendMessages(body: unknown) {
      const messages = sendRequestSchema.parse(body);
      enforceSingleProject(messages);
      enforceRateLimit(messages.length);
      return messages.map(issueTicket);
    },

    getReceipts(body: unknown) {
      const entries = receiptRequestSchema.parse(body).ids.flatMap((id) => {
        const stored = receipts.get(id);
        const isAvailable = stored && getTime() - stored.createdAt < RECEIPT_LIFETIME_MS;
        return isAvailable ? [[id, stored.receipt] as const] : [];
      });
      return Object.fromEntries(entries);
    },
  };
}
