import Constants from "expo-constants";
import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import { useShowToast } from "@/lib/toast";

/** Renders nothing in a build without PRIVACY_POLICY_URL; see app.config.ts. */
export default function PrivacyPolicyLink(): ReactElement | null {
  const showToast = useShowToast();
  const url: unknown = Constants.expoConfig?.extra?.privacyPolicyUrl;
  if (typeof url !== "string") return null;
  return (
    <Button
      label="Privacy policy"
      icon="externalLink"
      variant="plain"
      isCompact
      onPress={() =>
        openBrowserAsync(url).catch(() =>
          showToast({ message: `There’s no browser to open. Visit ${url}` }),
        )
      }
    />
  );
}
