import { PROFILE_ID, type FieldsOf } from '../../sync/records.ts';
import type { LibraryAction } from '../edit.ts';

export function updateProfile(fields: Partial<FieldsOf<'profiles'>>): LibraryAction {
  return () => ({ patches: [{ kind: 'profiles', id: PROFILE_ID, fields }] });
}
