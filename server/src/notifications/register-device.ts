import type { PushDevice } from '@tracker/core/api/notifications';
import type { Database } from '../database/connection.ts';
import type { Session } from '../sessions/tokens.ts';

export const MAX_DEVICES_PER_USER = 20;

/** A token belongs to the last account that registered it: on iOS it survives a reinstall. */
export async function registerDevice(
  db: Database,
  { userId, credentialId }: Session,
  device: PushDevice,
  now: Date,
): Promise<void> {
  const row = { ...device, userId, credentialId, registeredAt: now };
  await db.transaction().execute(async (transaction) => {
    // The deletion cascades to the pushes queued for the previous account.
    await transaction
      .deleteFrom('pushDevices')
      .where('token', '=', device.token)
      .where('userId', '!=', userId)
      .execute();
    await transaction
      .insertInto('pushDevices')
      .values(row)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
      .execute();

    const excessDeviceIds = transaction
      .selectFrom('pushDevices')
      .select('id')
      .where('userId', '=', userId)
      .orderBy('registeredAt', 'desc')
      .offset(MAX_DEVICES_PER_USER);
    await transaction.deleteFrom('pushDevices').where('id', 'in', excessDeviceIds).execute();
  });
}
