import { useAtom, useAtomValue, useSetAtom } from "jotai";
import { describeError } from "@/lib/api/error-messages";
import type { DistanceUnit } from "@/lib/location/distance";
import { useIsSignedIn, useUser } from "@/lib/session/hooks";
import { createStoredAtom } from "@/lib/storage/stored-atom";
import { useShowToast } from "@/lib/toast";
import { useEditUser } from "./queries";

const guestUnitAtom = createStoredAtom<DistanceUnit | null>(
  "device",
  "distance-unit",
  null,
);

/** The account's unit, or for a guest the one chosen on this device. */
export function useDistanceUnit(): DistanceUnit {
  const guestUnit = useAtomValue(guestUnitAtom);
  return useUser().data?.distanceUnit ?? guestUnit ?? "km";
}

/** Shows a choice while it is being saved, and reverts it with a message when saving fails. */
export function useDistanceUnitSetting(): [
  DistanceUnit,
  (unit: DistanceUnit) => void,
] {
  const isSignedIn = useIsSignedIn();
  const showToast = useShowToast();
  const savedUnit = useDistanceUnit();
  const setGuestUnit = useSetAtom(guestUnitAtom);
  const editUser = useEditUser();

  function changeUnit(distanceUnit: DistanceUnit): void {
    if (!isSignedIn) return setGuestUnit(distanceUnit);
    editUser.mutate(
      { distanceUnit },
      { onError: (error) => showToast({ message: describeError(error) }) },
    );
  }

  const pendingUnit = editUser.isPending
    ? editUser.variables.distanceUnit
    : undefined;
  return [pendingUnit ?? savedUnit, changeUnit];
}

/** Returns a function that moves a guest's choice to the account that has just signed in. */
export function useTransferGuestUnit(): () => void {
  const [guestUnit, setGuestUnit] = useAtom(guestUnitAtom);
  const editUser = useEditUser();
  return () => {
    if (!guestUnit) return;
    editUser.mutate({ distanceUnit: guestUnit });
    setGuestUnit(null);
  };
}
