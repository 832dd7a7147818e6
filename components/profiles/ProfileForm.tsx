import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import type { TextInput } from "react-native";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import ErrorNotice from "@/components/ui/ErrorNotice";
import ScrollContent from "@/components/ui/ScrollContent";
import TextField from "@/components/ui/TextField";
import { useIsOnline } from "@/lib/api/connectivity";
import { MAX_NAME_LENGTH } from "@/lib/limits";
import { isDeviceMonthFirst } from "@/lib/profiles/birth-date";
import {
  describeBirthDate,
  getBirthDateError,
  getInitialValues,
  getNameError,
  toProfileFields,
  type ProfileFormValues,
} from "@/lib/profiles/profile-form";
import { useSaveProfile, type Profile } from "@/lib/profiles/queries";
import { useToday } from "@/lib/profiles/today";
import MemberPicker from "./MemberPicker";

const TEXT_BY_KIND = {
  performer: {
    nameLabel: "Full name",
    publicNameHint:
      "Shown on schedules and results. Leave it blank for the first name and last initial. Only you and the host see the rest.",
  },
  group: {
    nameLabel: "Group name",
    publicNameHint:
      "Shown on schedules and results. Leave it blank for the group’s name.",
  },
};

interface ProfileFormProps {
  kind: Profile["kind"];
  /** The profile to edit; without it, the form creates one. */
  profile?: Profile;
  isBirthDateRequired?: boolean;
  onSaved(profile: Profile): void;
  onDirtyChange?(isDirty: boolean): void;
  /** Shown under the fields. */
  children?: ReactNode;
}

/** Renders its own ScrollContent and ActionBar, so it goes directly inside a Screen or a Sheet. */
export default function ProfileForm({
  kind,
  profile,
  isBirthDateRequired = false,
  onSaved,
  onDirtyChange,
  children,
}: ProfileFormProps): ReactElement {
  const today = useToday();
  const isOnline = useIsOnline();
  const saveProfile = useSaveProfile(kind, profile?.id);
  const [initialValues] = useState(() => getInitialValues(profile));
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameRef = useRef<TextInput>(null);
  const birthDateRef = useRef<TextInput>(null);
  const schoolRef = useRef<TextInput>(null);

  const isPerformer = kind === "performer";
  const nameError = getNameError(values);
  const birthDateError = getBirthDateError(
    values,
    today,
    isPerformer && isBirthDateRequired,
  );
  const isDirty = JSON.stringify(values) !== JSON.stringify(initialValues);
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);

  function changeValues(changes: Partial<ProfileFormValues>): void {
    setValues((current) => ({ ...current, ...changes }));
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (nameError) return nameRef.current?.focus();
    if (birthDateError) return birthDateRef.current?.focus();
    saveProfile.mutate(toProfileFields(values, today, profile), {
      onSuccess: (saved) => onSaved(saved),
    });
  }

  return (
    <>
      <ScrollContent>
        <Card isPadded>
          <TextField
            ref={nameRef}
            label={TEXT_BY_KIND[kind].nameLabel}
            value={values.name}
            onChangeText={(name) => changeValues({ name })}
            error={isSubmitted ? nameError : null}
            maxLength={MAX_NAME_LENGTH}
            autoFocus={!profile}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() =>
              (isPerformer ? birthDateRef : schoolRef).current?.focus()
            }
          />
          {isPerformer && (
            <TextField
              ref={birthDateRef}
              label={
                isBirthDateRequired
                  ? "Date of birth"
                  : "Date of birth (optional)"
              }
              placeholder={isDeviceMonthFirst() ? "MM/DD/YYYY" : "DD/MM/YYYY"}
              value={values.birthDate}
              onChangeText={(birthDate) => changeValues({ birthDate })}
              hint={
                describeBirthDate(values, today) ??
                "Needed for sections with an age limit."
              }
              error={isSubmitted ? birthDateError : null}
              autoFocus={Boolean(profile) && isBirthDateRequired}
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => schoolRef.current?.focus()}
            />
          )}
          <TextField
            ref={schoolRef}
            label="School or studio (optional)"
            value={values.school}
            onChangeText={(school) => changeValues({ school })}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <TextField
            label="Public name (optional)"
            value={values.publicName}
            onChangeText={(publicName) => changeValues({ publicName })}
            hint={TEXT_BY_KIND[kind].publicNameHint}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </Card>
        {!isPerformer && (
          <MemberPicker
            selectedIds={values.memberProfileIds}
            onChange={(memberProfileIds) => changeValues({ memberProfileIds })}
          />
        )}
        {children}
      </ScrollContent>
      <ActionBar>
        <ErrorNotice error={saveProfile.error} />
        <Button
          label={profile ? "Save changes" : `Save ${kind}`}
          isLoading={saveProfile.isPending}
          disabledReason={isOnline ? null : "You’re offline. Connect to save."}
          onPress={submitForm}
        />
      </ActionBar>
    </>
  );
}
