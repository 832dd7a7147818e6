import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import { useOpenTab } from "@/lib/navigation";

/** The next action of an empty screen in another tab. */
export default function BrowseButton(): ReactElement {
  return (
    <Button label="Browse competitions" onPress={useOpenTab("(browse)")} />
  );
}
