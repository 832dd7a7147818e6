import type { ReactElement } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { PROVIDER_NAMES } from "@/lib/sign-in/social-sign-in";
import { MAX_FIXED_TEXT_SCALE, radii, spacing } from "@/lib/theme";

export const PROVIDER_BUTTON_HEIGHT = 48;
const LOGO_SIZE = 20;

/** Google's branding guidelines fix these colours, so they are not theme tokens. */
const COLORS_BY_SCHEME = {
  light: {
    backgroundColor: "#ffffff",
    borderColor: "#747775",
    color: "#1f1f1f",
  },
  dark: {
    backgroundColor: "#131314",
    borderColor: "#8e918f",
    color: "#e3e3e3",
  },
};

interface ProviderButtonProps {
  provider: "google" | "facebook";
  onPress(): void;
}

export default function ProviderButton({
  provider,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { color, ...surface } =
    COLORS_BY_SCHEME[useColorScheme() === "dark" ? "dark" : "light"];
  return (
    <Touchable onPress={() => onPress()} style={[styles.button, surface]}>
      {provider === "google" ? <GoogleLogo /> : <FacebookLogo />}
      <Text
        variant="subheading"
        isCentered
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={[styles.label, { color }]}
      >
        Continue with {PROVIDER_NAMES[provider]}
      </Text>
    </Touchable>
  );
}

function GoogleLogo(): ReactElement {
  return (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 48 48">
      <Path
        fill="#ea4335"
        d="M24 9.5c3.54 0 6.71 1.22 9.21 3.6l6.85-6.85C35.9 2.38 30.47 0 24 0 14.62 0 6.51 5.38 2.56 13.22l7.98 6.19C12.43 13.72 17.74 9.5 24 9.5z"
      />
      <Path
        fill="#4285f4"
        d="M46.98 24.55c0-1.57-.15-3.09-.38-4.55H24v9.02h12.94c-.58 2.96-2.26 5.48-4.78 7.18l7.73 6c4.51-4.18 7.09-10.36 7.09-17.65z"
      />
      <Path
        fill="#fbbc05"
        d="M10.53 28.59c-.48-1.45-.76-2.99-.76-4.59s.27-3.14.76-4.59l-7.98-6.19C.92 16.46 0 20.12 0 24c0 3.88.92 7.54 2.56 10.78l7.97-6.19z"
      />
      <Path
        fill="#34a853"
        d="M24 48c6.48 0 11.93-2.13 15.89-5.81l-7.73-6c-2.15 1.45-4.92 2.3-8.16 2.3-6.26 0-11.57-4.22-13.47-9.91l-7.98 6.19C6.51 42.62 14.62 48 24 48z"
      />
    </Svg>
  );
}

function FacebookLogo(): ReactElement {
  return (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 24 24">
      <Circle fill="#ffffff" cx={12} cy={12.1} r={11.8} />
      <Path
        fill="#0866ff"
        d="M9.101 23.691v-7.98H6.627v-3.667h2.474v-1.58c0-4.085 1.848-5.978 5.858-5.978.401 0 .955.042 1.468.103a8.68 8.68 0 0 1 1.141.195v3.325a8.623 8.623 0 0 0-.653-.036 26.805 26.805 0 0 0-.733-.009c-.707 0-1.259.096-1.675.309a1.686 1.686 0 0 0-.679.622c-.258.42-.374.995-.374 1.752v1.297h3.919l-.386 2.103-.287 1.564h-3.246v8.245C19.396 23.238 24 18.179 24 12.044c0-6.627-5.373-12-12-12s-12 5.373-12 12c0 5.628 3.874 10.35 9.101 11.647Z"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: PROVIDER_BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
