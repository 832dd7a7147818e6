import { useAtom } from "jotai";
import { createStoredAtom } from "@/lib/storage/stored-atom";
import { getInitialValues, type ProfileFormValues } from "./profile-form";
import { getSharedSchool } from "./profile-list";
import { useProfiles, type Profile } from "./queries";

type ProfileEdits = Partial<ProfileFormValues>;

interface ProfileFormState {
  values: ProfileFormValues;
  isDirty: boolean;
  changeValues(changes: ProfileEdits): void;
  clearEdits(): void;
}

/** The key is a profile's id, or the kind of a new profile. */
const editsByFormAtom = createStoredAtom<
  Record<string, ProfileEdits | undefined>
>("user", "profile-edits", {});

/** Typed values outlive their form, an expired token and a restart, until they are saved or discarded. */
export function useProfileFormState(
  kind: Profile["kind"],
  profile: Profile | undefined,
): ProfileFormState {
  const [editsByForm, setEditsByForm] = useAtom(editsByFormAtom);
  const sharedSchool = getSharedSchool(useProfiles().data ?? []);
  const formKey = profile?.id ?? kind;
  const initialValues = getInitialValues(profile, sharedSchool);
  const values = { ...initialValues, ...editsByForm[formKey] };
  return {
    values,
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    changeValues: (changes) =>
      setEditsByForm((stored) => ({
        ...stored,
        [formKey]: { ...stored[formKey], ...changes },
      })),
    clearEdits: () =>
      setEditsByForm((stored) => ({ ...stored, [formKey]: undefined })),
  };
}
