import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { dependencies } from "@/package.json";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

const STORE_VARIABLES = {
  SERVER_URL: "https://sidestage.example",
  PRIVACY_POLICY_URL: "https://sidestage.example/privacy",
  GOOGLE_WEB_CLIENT_ID: "1-web.apps.googleusercontent.com",
  GOOGLE_IOS_CLIENT_ID: "1-ios.apps.googleusercontent.com",
  GOOGLE_MAPS_API_KEY: "maps-key",
  FACEBOOK_APP_ID: "1234",
  FACEBOOK_CLIENT_TOKEN: "client-token",
};

function runTool(name: string, args: string[], variables: object) {
  const output = execFileSync(
    path.join(PROJECT_DIRECTORY, "node_modules/.bin", name),
    [...args, "--json"],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: "1",
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        ...variables,
      },
      stdio: "pipe",
    },
  );
  return JSON.parse(output.toString());
}

/** Runs every config plugin, and returns the native files that a build would get. */
function introspectConfig(variables: object) {
  const config = runTool("expo", ["config", "--type", "introspect"], variables);
  const { ios, android } = config._internal.modResults;
  return {
    config,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    manifest: android.manifest.manifest,
  };
}

function listLinkedSignInSdks(variables: object) {
  const linked = runTool(
    "expo-modules-autolinking",
    ["react-native-config", "--platform", "android"],
    variables,
  );
  return Object.keys(linked.dependencies)
    .filter((name) => /google-signin|fbsdk/.test(name))
    .sort();
}

/** Gradle merges each library's own manifest into the app's. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) =>
      path.join(
        PROJECT_DIRECTORY,
        "node_modules",
        name,
        "android/src/main/AndroidManifest.xml",
      ),
    )
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, "utf8").matchAll(
        /<uses-permission[^>]*?android:name="([^"]+)"/g,
      ),
    ])
    .map((match) => match[1]);
}

describe("a store build with every service configured", () => {
  let build: ReturnType<typeof introspectConfig>;
  beforeAll(() => {
    build = introspectConfig(STORE_VARIABLES);
  });

  test("has exactly these Android permissions", () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of build.manifest["uses-permission"]) {
      if (attributes["tools:node"] === "remove")
        permissions.delete(attributes["android:name"]);
      else permissions.add(attributes["android:name"]);
    }

    expect([...permissions].sort()).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.VIBRATE",
    ]);
  });

  test("has exactly these iOS usage descriptions", () => {
    const descriptions = Object.entries(build.infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      // A build phase of expo-dev-launcher removes this one from a Release build.
      NSLocalNetworkUsageDescription:
        expect.stringContaining("Expo Dev Launcher"),
      NSLocationWhenInUseUsageDescription:
        "Sidestage uses your location to show how far away competitions are, and to alert you to new ones nearby.",
    });
  });

  test("runs in the background on iOS only to sync", () => {
    expect([...build.infoPlist.UIBackgroundModes].sort()).toEqual([
      "fetch",
      "processing",
    ]);
  });

  test("has exactly these iOS entitlements", () => {
    expect(build.entitlements).toEqual({
      // Xcode replaces this value when it signs for distribution.
      "aps-environment": "development",
      "com.apple.developer.applesignin": ["Default"],
      "com.apple.developer.associated-domains": [
        "applinks:sidestage.example",
        "webcredentials:sidestage.example",
      ],
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
  });

  test("claims only share links on Android", () => {
    const filters = build.manifest.application[0].activity.flatMap(
      (activity) => activity["intent-filter"] ?? [],
    );

    const verifiedFilters = filters.filter(
      (filter) => filter.$?.["android:autoVerify"],
    );

    expect(verifiedFilters.map((filter) => filter.data[0].$)).toEqual([
      {
        "android:scheme": "https",
        "android:host": "sidestage.example",
        "android:pathPrefix": "/c/",
      },
    ]);
  });

  test("registers the URL schemes that Google and Facebook return to", () => {
    const schemes = build.infoPlist.CFBundleURLTypes.flatMap(
      (type) => type.CFBundleURLSchemes,
    );

    expect(schemes).toEqual(
      expect.arrayContaining(["com.googleusercontent.apps.1-ios", "fb1234"]),
    );
  });

  test("turns off Facebook's event logging and advertising id", () => {
    expect(build.infoPlist).toMatchObject({
      FacebookAutoLogAppEventsEnabled: false,
      FacebookAdvertiserIDCollectionEnabled: false,
    });
  });

  test("passes the privacy policy's URL to the app", () => {
    expect(build.config.extra.privacyPolicyUrl).toBe(
      "https://sidestage.example/privacy",
    );
  });

  test("links both sign-in SDKs", () => {
    expect(listLinkedSignInSdks(STORE_VARIABLES)).toEqual([
      "react-native-fbsdk-next",
      "react-native-nitro-google-signin",
    ]);
  });
});

test("the development variant needs no keys, and installs beside the store app", () => {
  expect(introspectConfig({ APP_VARIANT: "development" }).config).toMatchObject(
    {
      name: "Sidestage Dev",
      ios: { bundleIdentifier: "app.sidestage.mobile.dev" },
      android: { package: "app.sidestage.mobile.dev" },
      extra: { hasFacebookApp: false, hasGoogleMapsKey: false },
    },
  );
});

test("a build without keys links neither sign-in SDK", () => {
  expect(listLinkedSignInSdks({})).toEqual([]);
});

test("refuses a server without HTTPS", () => {
  expect(() =>
    introspectConfig({ SERVER_URL: "http://sidestage.example" }),
  ).toThrow("SERVER_URL must be an https URL");
});
