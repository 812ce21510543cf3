import { randomUUID } from 'node:crypto';
import { createRecoveryCode } from '@tracker/app/src/features/account/account-requests.ts';
import { updateProfile } from '@tracker/core/library/actions/profile';
import { insertHiatusSeries, registerDevice, sendReport } from '../hiatus/support.ts';
import { createReader } from '../support/reader.ts';
import { openPhoneWith, patchRecord, runActions, signInPhone } from './support.ts';

/** An account that uses every feature. `marker` is in all the text that it wrote. */
export async function createFullAccount(stack, phoneOptions) {
  const marker = randomUUID();
  const appleSubject = randomUUID();
  const series = await insertHiatusSeries(stack);
  const reader = await createReader(stack);
  const entries = [{ seriesId: series.id, status: 'on_hold', chapter: 12 }];
  const phone = await openPhoneWith(stack, entries, { secret: reader.secret, ...phoneOptions });
  await runActions(phone, [
    patchRecord('customSeries', 'custom-a', { title: marker }),
    patchRecord('notes', marker, { seriesId: series.id, text: marker }),
    patchRecord('lists', marker, { name: 'Favourites', seriesOrder: [series.id] }),
    patchRecord('listItems', `${marker}:${series.id}`, { removed: false }),
    patchRecord('unlocks', marker, { unlockedAt: 1 }),
    updateProfile({ topFiveLabel: marker }),
  ]);
  await signInPhone(stack, phone, appleSubject);
  await sendReport(reader, series, { evidenceUrl: `https://example.com/${marker}` });
  await stack.standIns.appStore.clearHistory();
  await stack.standIns.appStore.buySubscription({ appAccountToken: reader.userId });
  return {
    reader,
    phone,
    series,
    marker,
    appleSubject,
    recoveryCode: await createRecoveryCode(phone),
    pushToken: await registerDevice(reader),
    shareUrl: (await reader.sendRequest('PUT', `/v1/lists/${marker}/share`)).json().url,
  };
}
