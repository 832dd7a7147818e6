import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";
import { AdaptersContext, type Adapters } from "@/lib/adapters";

const routeContext = require.context("./app");

export default function App({
  adapters,
}: {
  adapters: Adapters;
}): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}
