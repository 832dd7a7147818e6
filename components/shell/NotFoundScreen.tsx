import { router } from "expo-router";
import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <ScrollContent>
        <EmptyState
          icon="drama"
          title="Nothing on this stage"
          message="That link may be out of date or mistyped."
        >
          <Button
            label="Browse competitions"
            onPress={() => router.dismissTo("/(tabs)/(browse)")}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
