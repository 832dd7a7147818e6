import { Image } from "expo-image";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useIsOnline } from "@/lib/api/connectivity";
import { getRemoteFile } from "@/lib/files/authorisation";
import { useRuntime } from "@/lib/runtime";
import { radii } from "@/lib/theme";
import { SIGNATURE_BACKGROUND_COLOR } from "@/lib/waivers/signature-pad";

export default function SignatureImage({
  fileId,
}: {
  fileId: string;
}): ReactElement | null {
  const runtime = useRuntime();
  const source = useMemo(() => {
    const { url, headers } = getRemoteFile(runtime, fileId);
    return { uri: url, headers };
  }, [runtime, fileId]);
  if (!useIsOnline()) return null;
  // The disk cache would keep the signature after sign-out.
  return (
    <Image
      source={source}
      accessible
      accessibilityLabel="Signature"
      contentFit="contain"
      cachePolicy="none"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: {
    height: 110,
    borderRadius: radii.control,
    backgroundColor: SIGNATURE_BACKGROUND_COLOR,
  },
});
