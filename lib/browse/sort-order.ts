import { useAtom } from "jotai";
import { useRef, useState } from "react";
import { Linking } from "react-native";
import type { Coordinates } from "@/lib/location/distance";
import { useRequestPosition } from "@/lib/location/hooks";
import { createStoredAtom } from "@/lib/storage/stored-atom";
import { useShowToast, type Toast } from "@/lib/toast";

export type SortOrder = "date" | "nearest";

const preferredSortOrderAtom = createStoredAtom<SortOrder>(
  "device",
  "browse-sort-order",
  "date",
);

const TOAST_BY_STATUS: Record<"denied" | "unavailable", Toast> = {
  denied: {
    message: "Sorted by date, because Sidestage can’t use your location.",
    action: { label: "Settings", onPress: () => void Linking.openSettings() },
  },
  unavailable: {
    message: "Sorted by date, because we couldn’t find your location.",
  },
};

/** Nearest needs a position, so without one the order falls back to the date. */
export function useSortOrder(position: Coordinates | null): {
  sortOrder: SortOrder;
  isLocating: boolean;
  changeSortOrder(sortOrder: SortOrder): Promise<void>;
} {
  const [preferredSortOrder, setPreferredSortOrder] = useAtom(
    preferredSortOrderAtom,
  );
  const [isLocating, setIsLocating] = useState(false);
  const latestChoice = useRef<SortOrder>(preferredSortOrder);
  const requestPosition = useRequestPosition();
  const showToast = useShowToast();

  async function changeSortOrder(sortOrder: SortOrder): Promise<void> {
    latestChoice.current = sortOrder;
    setPreferredSortOrder(sortOrder);
    if (sortOrder === "date" || position) return setIsLocating(false);
    setIsLocating(true);
    const { status } = await requestPosition();
    setIsLocating(false);
    if (status === "found" || latestChoice.current === "date") return;
    setPreferredSortOrder("date");
    showToast(TOAST_BY_STATUS[status]);
  }

  return {
    sortOrder: position || isLocating ? preferredSortOrder : "date",
    isLocating,
    changeSortOrder,
  };
}
