import { useRef, useState, type ReactElement, type ReactNode } from "react";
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
  getNameError,
  toProfileFields,
} from "@/lib/profiles/profile-form";
import { useSaveProfile, type Profile } from "@/lib/profiles/queries";
import { useToday } from "@/lib/profiles/today";
import { useProfileFormState } from "@/lib/profiles/unsaved-edits";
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
  /** Shows "Save and add another", which calls this in place of `onSaved`. */
  onSavedAndReset?(profile: Profile): void;
  /** Shown under the fields. */
  children?: ReactNode;
}

/** Renders its own ScrollContent and ActionBar, so it goes directly inside a Screen or a Sheet. */
export default function ProfileForm({
  kind,
  profile,
  isBirthDateRequired = false,
  onSaved,
  onSavedAndReset,
  children,
}: ProfileFormProps): ReactElement {
  const today = useToday();
  const isOnline = useIsOnline();
  const saveProfile = useSaveProfile(kind, profile?.id);
  const { values, changeValues, clearEdits } = useProfileFormState(
    kind,
    profile,
  );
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

  function submitForm(onSuccess: (saved: Profile) => void): void {
    setIsSubmitted(true);
    if (nameError) return nameRef.current?.focus();
    if (birthDateError) return birthDateRef.current?.focus();
    saveProfile.mutate(toProfileFields(values, today, profile), {
      onSuccess(saved) {
        setIsSubmitted(false);
        clearEdits();
        onSuccess(saved);
      },
    });
  }

  function startNextProfile(saved: Profile): void {
    nameRef.current?.focus();
    onSavedAndReset?.(saved);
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
        {onSavedAndReset && (
          <Button
            label="Save and add another"
            icon="personAdd"
            variant="secondary"
            isDisabled={!isOnline || saveProfile.isPending}
            onPress={() => submitForm(startNextProfile)}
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
          onPress={() => submitForm(onSaved)}
        />
      </ActionBar>
    </>
  );
}
