import { useState, type ReactElement } from "react";
import PermissionPrompt from "@/components/notifications/PermissionPrompt";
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
  const [area, setArea] = useState(() =>
    createAreaDraft(
      savedArea,
      unit,
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    ),
  );
  const ModeFields = FIELDS_BY_MODE[area.mode];

  function changeArea(changes: Partial<AlertArea>): void {
    setArea((currentArea) => ({ ...currentArea, ...changes }));
  }

  function closeWithStatus(storedArea: AlertArea): void {
    showToast({ message: describeAlertStatus(storedArea, unit) });
    navigateBack();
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
                ? "Hear when one is listed in your area"
                : "You won’t hear about new listings"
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
          onPress={() => saveArea.mutate(area, { onSuccess: closeWithStatus })}
        />
      </ActionBar>
    </>
  );
}
