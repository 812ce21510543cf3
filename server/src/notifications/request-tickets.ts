import type { Expo, ExpoPushMessage } from 'expo-server-sdk';
import { z } from 'zod';
import {
  createFailureOutcome,
  createSentOutcome,
  getErrorCode,
  type Attempt,
  type Outcome,
} from './outcomes.ts';

interface Delivery extends Attempt {
  message: ExpoPushMessage & { to: string };
}

const mixedProjectsErrorSchema = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

/** One token of another Expo project fails a whole request, whose error groups the tokens. */
function groupByProject(deliveries: Delivery[], error: unknown): Delivery[][] {
  const tokenGroups = Object.values(mixedProjectsErrorSchema.safeParse(error).data?.details ?? {});
  const groups = Map.groupBy(deliveries, ({ message }) =>
    tokenGroups.findIndex((tokens) => tokens.includes(message.to)),
  );
  return [...groups.values()];
}

/** Error messages are not used, because Expo's quote push tokens. */
function getRequestErrorCode(error: unknown): string {
  const { code, statusCode, cause } = error as {
    code?: string;
    statusCode?: number;
    cause?: { code?: string };
  };
  return code ?? cause?.code ?? (statusCode ? `HTTP_${statusCode}` : 'REQUEST_FAILED');
}

/** Sends at most 100 deliveries. It never rejects: a failure is an outcome. */
export async function requestTickets(
  expo: Expo,
  deliveries: Delivery[],
  now: Date,
): Promise<Outcome[]> {
  try {
    const tickets = await expo.sendPushNotificationsAsync(deliveries.map(({ message }) => message));
    return tickets.map((ticket, index) => {
      const delivery = deliveries[index] as Delivery;
      return ticket.status === 'ok'
        ? createSentOutcome(delivery, ticket.id, now)
        : createFailureOutcome(delivery, getErrorCode(ticket), now);
    });
  } catch (error) {
    const groups = groupByProject(deliveries, error);
    if (groups.length > 1) {
      return (await Promise.all(groups.map((group) => requestTickets(expo, group, now)))).flat();
    }
    const errorCode = getRequestErrorCode(error);
    return deliveries.map((delivery) => createFailureOutcome(delivery, errorCode, now));
  }
}
