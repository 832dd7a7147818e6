import { Image } from "expo-image";
import type { ReactElement } from "react";

export default function Logo({ size = 32 }: { size?: number }): ReactElement {
  return (
    <Image
      source={require("@/assets/images/logo.png")}
      alt=""
      aria-hidden
      style={{ width: size, height: size }}
    />
  );
}
