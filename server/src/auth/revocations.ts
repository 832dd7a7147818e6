import { getInstant } from "../clock.ts";
import type { Context, Job } from "../context.ts";
import {
  deleteIdentities,
  deletePendingRevocation,
  insertPendingRevocations,
  listPendingRevocations,
} from "./identity-repository.ts";

const RETRY_PERIOD_MINUTES = 7 * 24 * 60;

export const revocationJob: Job = {
  name: "revoke_refresh_tokens",
  intervalSeconds: 15 * 60,
  run: revokeRefreshTokens,
};

/** Revocation runs after the commit, so that an outage at the provider cannot block a deletion. */
export function deleteIdentityData(context: Context, userId: string): void {
  const expiresAt = getInstant(context.clock, RETRY_PERIOD_MINUTES);
  insertPendingRevocations(context.database, userId, expiresAt);
  deleteIdentities(context.database, userId);
  context.database.afterCommit(
    () => void context.jobRunner.runJob(revocationJob.name),
  );
}

async function revokeRefreshTokens(context: Context): Promise<void> {
  const revocations = listPendingRevocations(context.database);
  for (const { provider, refreshToken } of revocations) {
    if (context.jobRunner.isStopped()) return;
    try {
      const verifier = context.identityVerifiers[provider];
      await verifier?.refreshTokens?.revokeToken(refreshToken);
      deletePendingRevocation(context.database, refreshToken);
    } catch (error) {
      context.logger.warn({ err: error, provider }, "token revocation failed");
    }
  }
}
