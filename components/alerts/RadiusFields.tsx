import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { Linking, StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Chip from "@/components/ui/Chip";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import Notice from "@/components/ui/Notice";
import SectionHeading from "@/components/ui/SectionHeading";
import { useDistanceUnit } from "@/lib/account/distance-unit";
import { listRadiusChoices, roundCenter } from "@/lib/alerts/area";
import { useCompetitions } from "@/lib/competitions/queries";
import { calculateDistanceKm, formatDistance } from "@/lib/location/distance";
import { useRequestPosition } from "@/lib/location/hooks";
import { formatCount } from "@/lib/text";
import { spacing } from "@/lib/theme";
import type { AreaFieldsProps } from "./area-fields";

const FAILURE_MESSAGES = {
  denied:
    "Sidestage isn’t allowed to use your location. Allow it in your phone’s settings, or choose regions instead.",
  unavailable:
    "We couldn’t find your location. Check that location is switched on, then try again.",
};

export default function RadiusFields({
  area,
  onChange,
}: AreaFieldsProps): ReactElement {
  const { radiusKm, centerLat: lat, centerLng: lng } = area;
  const unit = useDistanceUnit();
  const competitions = useCompetitions().data ?? [];
  const [choicesKm] = useState(() => listRadiusChoices(radiusKm, unit));
  const positionRequest = useMutation({
    mutationFn: useRequestPosition(),
    onSuccess(result) {
      if (result.status === "found") onChange(roundCenter(result.coordinates));
    },
  });
  const status = positionRequest.data?.status;
  const center = lat !== null && lng !== null ? { lat, lng } : null;
  const nearbyCount = competitions.filter(
    (venue) => center && calculateDistanceKm(center, venue) <= (radiusKm ?? 0),
  ).length;
  const nearbyLabel =
    nearbyCount > 0
      ? formatCount(nearbyCount, "competition")
      : "No competitions";

  return (
    <>
      <SectionHeading title="Within" />
      <View role="radiogroup" aria-label="Distance" style={styles.choices}>
        {choicesKm.map((choiceKm) => (
          <Chip
            key={choiceKm}
            kind="radio"
            label={formatDistance(choiceKm, unit)}
            isSelected={choiceKm === radiusKm}
            onPress={() => onChange({ radiusKm: choiceKm })}
          />
        ))}
      </View>
      <Card>
        <ListRow
          leading={
            <IconTile
              icon={center ? "check" : "location"}
              tone={center ? "success" : "accent"}
            />
          }
          title={center ? "Location set" : "Measured from where you are now"}
          subtitle={
            center
              ? `${nearbyLabel} within this distance so far`
              : "We save it once, to the nearest kilometre, and never follow you."
          }
        />
        <View style={styles.actions}>
          {status && status !== "found" && (
            <Notice
              tone="warning"
              icon="warning"
              message={FAILURE_MESSAGES[status]}
            />
          )}
          <Button
            label={center ? "Update my location" : "Use my location"}
            icon="myLocation"
            variant="secondary"
            isLoading={positionRequest.isPending}
            onPress={positionRequest.mutate}
          />
          {status === "denied" && (
            <Button
              label="Open phone settings"
              variant="plain"
              onPress={() => void Linking.openSettings()}
            />
          )}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
