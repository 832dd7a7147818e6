import { useEffect, useState, type ReactElement } from "react";
import PermissionPrompt from "@/components/notifications/PermissionPrompt";
import DiscardChangesGuard from "@/components/profiles/DiscardChangesGuard";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import ErrorNotice from "@/components/ui/ErrorNotice";
import IconTile from "@/components/ui/IconTile";
import Notice from "@/components/ui/Notice";
import ScrollContent from "@/components/ui/ScrollContent";
import SegmentedControl from "@/components/ui/SegmentedControl";
import SwitchRow from "@/components/ui/SwitchRow";
import { useDistanceUnit } from "@/lib/account/distance-unit";
import {
  createAreaDraft,
  describeAlertStatus,
  describeMissingChoice,
  type AlertArea,
} from "@/lib/alerts/area";
import { useSaveAlertArea } from "@/lib/alerts/queries";
import { useIsOnline } from "@/lib/api/connectivity";
import { navigateBack } from "@/lib/navigation";
import { usePreferences } from "@/lib/notifications/preferences";
import { useShowToast } from "@/lib/toast";
import CountryFields from "./CountryFields";
import RadiusFields from "./RadiusFields";
import RegionFields from "./RegionFields";

const MODE_OPTIONS: { value: AlertArea["mode"]; label: string }[] = [
  { value: "country", label: "Country" },
  { value: "regions", label: "Regions" },
  { value: "radius", label: "Distance" },
];

const FIELDS_BY_MODE = {
  country: CountryFields,
  regions: RegionFields,
  radius: RadiusFields,
};

export default function AlertAreaForm({
  savedArea,
}: {
  savedArea: AlertArea | null;
}): ReactElement {
  const unit = useDistanceUnit();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const saveArea = useSaveAlertArea();
  const channels = usePreferences().data?.find(
    ({ type }) => type === "new_comp",
  );
  const hasNoChannel =
    channels && !channels.push && !channels.email && !channels.inApp;
  const [initialArea] = useState(() =>
    createAreaDraft(
      savedArea,
      unit,
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    ),
  );
  const [area, setArea] = useState(initialArea);
  const hasChanges = JSON.stringify(area) !== JSON.stringify(initialArea);
  const ModeFields = FIELDS_BY_MODE[area.mode];

  // Leaving waits for the render that disables DiscardChangesGuard.
  useEffect(() => {
    if (saveArea.isSuccess) navigateBack();
  }, [saveArea.isSuccess]);

  function changeArea(changes: Partial<AlertArea>): void {
    setArea((currentArea) => ({ ...currentArea, ...changes }));
  }

  function showStatus(storedArea: AlertArea): void {
    showToast({ message: describeAlertStatus(storedArea, unit) });
  }

  return (
    <>
      <ScrollContent>
        <Card>
          <SwitchRow
            leading={
              <IconTile
                icon={area.enabled ? "bellActive" : "bellOff"}
                tone={area.enabled ? "success" : "neutral"}
              />
            }
            title="New competition alerts"
            subtitle={
              area.enabled
                ? "For listings in your area"
                : "You won’t hear about any"
            }
            value={area.enabled}
            onChange={(enabled) => changeArea({ enabled })}
          />
        </Card>
        {area.enabled && (
          <>
            {hasNoChannel && (
              <Notice
                tone="warning"
                icon="warning"
                message="No alert can reach you. Turn on push, email or in-app for New competitions in Notification Settings."
              />
            )}
            {channels?.push && <PermissionPrompt />}
            <SegmentedControl
              label="Alert area"
              options={MODE_OPTIONS}
              value={area.mode}
              onChange={(mode) => changeArea({ mode })}
            />
            <ModeFields area={area} onChange={changeArea} />
          </>
        )}
      </ScrollContent>
      <ActionBar>
        <ErrorNotice error={saveArea.error} />
        <Button
          label="Save"
          isLoading={saveArea.isPending}
          disabledReason={
            isOnline
              ? describeMissingChoice(area)
              : "You’re offline. Connect to save."
          }
          onPress={() => saveArea.mutate(area, { onSuccess: showStatus })}
        />
      </ActionBar>
      <DiscardChangesGuard isEnabled={hasChanges && !saveArea.isSuccess} />
    </>
  );
}
