import { z } from 'zod';

export const planSchema = z.enum(['free', 'pro']);
export type Plan = z.infer<typeof planSchema>;

export function getPlan(proExpiresAt: number | null, now: number): Plan {
  return proExpiresAt !== null && proExpiresAt > now ? 'pro' : 'free';
}
