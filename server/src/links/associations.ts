import type { Config } from "../config.ts";
import { ApiError } from "../http/errors.ts";

export function describeAppleAssociation({ iosApp }: Config): object {
  if (!iosApp)
    throw new ApiError(
      "not_found",
      "APPLE_TEAM_ID and IOS_BUNDLE_ID are not set",
    );
  const appId = `${iosApp.teamId}.${iosApp.bundleId}`;
  return {
    applinks: { details: [{ appIDs: [appId], components: [{ "/": "/c/*" }] }] },
    webcredentials: { apps: [appId] },
  };
}

export function describeAndroidAssociation({ androidApp }: Config): object {
  if (!androidApp)
    throw new ApiError("not_found", "ANDROID_PACKAGE is not set");
  return [
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: androidApp.packageName,
        sha256_cert_fingerprints: androidApp.certificateFingerprints,
      },
    },
  ];
}
