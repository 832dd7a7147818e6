import { useAtomValue } from "jotai";
import { useEffect, useState, type ReactElement } from "react";
import { BackHandler, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import PrivacyPolicyLink from "@/components/account/PrivacyPolicyLink";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import OfflineBanner from "@/components/ui/OfflineBanner";
import ScrollContent from "@/components/ui/ScrollContent";
import { useTransferGuestUnit } from "@/lib/account/distance-unit";
import { navigateBack } from "@/lib/navigation";
import { useCompleteSignIn } from "@/lib/session/hooks";
import { isSessionExpiredAtom } from "@/lib/session/session";
import type { NewSession, PendingIdentity } from "@/lib/sign-in/queries";
import { PROVIDER_NAMES } from "@/lib/sign-in/social-sign-in";
import { createThemedStyles } from "@/lib/theme";
import CodeStep from "./CodeStep";
import EmailForm from "./EmailForm";
import PasswordResetStep from "./PasswordResetStep";
import PasswordStep from "./PasswordStep";
import ProviderButtons from "./ProviderButtons";
import SignInHeader from "./SignInHeader";
import StepHeading from "./StepHeading";

type Step =
  | { name: "email" | "password" | "password_reset" }
  | { name: "identity_email"; identity: PendingIdentity }
  | { name: "code"; identity?: PendingIdentity };

function getPreviousStep(step: Step): Step | null {
  if (step.name === "email") return null;
  if (step.name === "password_reset") return { name: "password" };
  if (step.name === "code" && step.identity)
    return { name: "identity_email", identity: step.identity };
  return { name: "email" };
}

export default function SignInScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const completeSignIn = useCompleteSignIn();
  const transferGuestUnit = useTransferGuestUnit();
  const isSessionExpired = useAtomValue(isSessionExpiredAtom);
  const [step, setStep] = useState<Step>({ name: "email" });
  const [email, setEmail] = useState("");
  const emailProps = { email, onEmailChange: setEmail };

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        const previousStep = getPreviousStep(step);
        if (previousStep) setStep(previousStep);
        return previousStep !== null;
      },
    );
    return () => subscription.remove();
  }, [step]);

  function handleSignedIn(session: NewSession): void {
    completeSignIn(session);
    transferGuestUnit();
  }

  function requestEmailForIdentity(identity: PendingIdentity): void {
    setEmail(identity.email ?? email);
    setStep({ name: "identity_email", identity });
  }

  function showPreviousStep(): void {
    setStep(getPreviousStep(step) ?? step);
  }

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <OfflineBanner />
      <ScrollContent>
        <SignInHeader />
        <Card isPadded>
          {step.name === "email" && (
            <>
              {isSessionExpired ? (
                <StepHeading
                  title="Sign in again"
                  message="You’ve been signed out. Any entry or profile you were working on is saved."
                />
              ) : (
                <StepHeading
                  title="Sign in or sign up"
                  message="One account for all your performers, entries and tickets."
                />
              )}
              <EmailForm
                {...emailProps}
                onCodeSent={() => setStep({ name: "code" })}
              />
              <Button
                label="Use a password instead"
                variant="plain"
                isCompact
                onPress={() => setStep({ name: "password" })}
              />
              <ProviderButtons
                onSignedIn={handleSignedIn}
                onEmailRequired={requestEmailForIdentity}
              />
            </>
          )}
          {step.name === "identity_email" && (
            <>
              <StepHeading
                title="Confirm your email"
                message={`One more step, the first time you use ${PROVIDER_NAMES[step.identity.provider]}. If you already have an account, use its address.`}
              />
              <EmailForm
                {...emailProps}
                onCodeSent={() =>
                  setStep({ name: "code", identity: step.identity })
                }
              />
              <Button
                label="Sign in another way"
                variant="plain"
                isCompact
                onPress={showPreviousStep}
              />
            </>
          )}
          {step.name === "code" && (
            <CodeStep
              email={email.trim()}
              linkToken={step.identity?.linkToken}
              onSignedIn={handleSignedIn}
              onBack={showPreviousStep}
            />
          )}
          {step.name === "password" && (
            <PasswordStep
              {...emailProps}
              onSignedIn={handleSignedIn}
              onResetCodeSent={() => setStep({ name: "password_reset" })}
              onBack={showPreviousStep}
            />
          )}
          {step.name === "password_reset" && (
            <PasswordResetStep
              email={email.trim()}
              onSignedIn={handleSignedIn}
              onBack={showPreviousStep}
            />
          )}
        </Card>
        <View style={{ marginBottom: insets.bottom }}>
          <Button
            label="Keep browsing as a guest"
            variant="plain"
            onPress={navigateBack}
          />
          <PrivacyPolicyLink />
        </View>
      </ScrollContent>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
}));
