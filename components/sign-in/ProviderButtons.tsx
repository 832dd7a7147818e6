import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import Notice from "@/components/ui/Notice";
import Text from "@/components/ui/Text";
import { useAdapters } from "@/lib/adapters";
import { describeError } from "@/lib/api/error-messages";
import { ApiError } from "@/lib/api/errors";
import {
  useOfferedProviders,
  useProviderSignIn,
  type NewSession,
  type PendingIdentity,
} from "@/lib/sign-in/queries";
import {
  PROVIDER_NAMES,
  type IdentityProvider,
} from "@/lib/sign-in/social-sign-in";
import { createThemedStyles, spacing, useColors } from "@/lib/theme";
import ProviderButton, { PROVIDER_BUTTON_HEIGHT } from "./ProviderButton";

interface ProviderButtonsProps {
  onSignedIn(session: NewSession): void;
  onEmailRequired(identity: PendingIdentity): void;
}

function describeFailure(error: Error, provider: IdentityProvider): string {
  if (error instanceof ApiError) return describeError(error);
  return `${PROVIDER_NAMES[provider]} couldn’t sign you in. Try again, or use your email.`;
}

export default function ProviderButtons({
  onSignedIn,
  onEmailRequired,
}: ProviderButtonsProps): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const { AppleButton } = useAdapters().socialSignIn;
  const providers = useOfferedProviders();
  const signIn = useProviderSignIn();

  function startSignIn(provider: IdentityProvider): void {
    if (signIn.isPending) return;
    signIn.mutate(provider, {
      onSuccess(outcome) {
        if (outcome.kind === "signed_in") onSignedIn(outcome.session);
        if (outcome.kind === "email_required")
          onEmailRequired(outcome.identity);
      },
    });
  }

  if (providers.length === 0) return null;
  return (
    <>
      <View style={styles.separator}>
        <View style={styles.line} />
        {signIn.isPending ? (
          <ActivityIndicator aria-label="Signing in" color={colors.accent} />
        ) : (
          <Text color="muted">or</Text>
        )}
        <View style={styles.line} />
      </View>
      {signIn.isError && (
        <Notice
          tone="danger"
          message={describeFailure(signIn.error, signIn.variables)}
        />
      )}
      {providers.map((provider) =>
        provider === "apple" ? (
          <View key={provider} style={styles.appleButton}>
            <AppleButton onPress={() => startSignIn(provider)} />
          </View>
        ) : (
          <ProviderButton
            key={provider}
            provider={provider}
            onPress={() => startSignIn(provider)}
          />
        ),
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  separator: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 22,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  appleButton: { height: PROVIDER_BUTTON_HEIGHT },
}));
