import type { ExpoConfig } from "expo/config";

// docs/building.md describes each variable.
const APP_VARIANT = process.env.APP_VARIANT;
const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID;
const BUILD_NUMBER = process.env.BUILD_NUMBER;
const SERVER_URL = process.env.SERVER_URL;
const PRIVACY_POLICY_URL = process.env.PRIVACY_POLICY_URL;
const IOS_BUNDLE_ID = process.env.IOS_BUNDLE_ID;
const ANDROID_PACKAGE = process.env.ANDROID_PACKAGE;
const GOOGLE_WEB_CLIENT_ID = process.env.GOOGLE_WEB_CLIENT_ID;
const GOOGLE_IOS_CLIENT_ID = process.env.GOOGLE_IOS_CLIENT_ID;
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const FACEBOOK_APP_ID = process.env.FACEBOOK_APP_ID;
const FACEBOOK_CLIENT_TOKEN = process.env.FACEBOOK_CLIENT_TOKEN;

type Plugins = NonNullable<ExpoConfig["plugins"]>;

const DEFAULT_APPLICATION_ID = "app.sidestage.mobile";
const BRAND_COLOR = "#2457b3";

const isDevelopment = APP_VARIANT === "development";
const idSuffix = isDevelopment ? ".dev" : "";
const serverUrl = parseHttpsUrl("SERVER_URL", SERVER_URL);
const privacyPolicyUrl = parseHttpsUrl(
  "PRIVACY_POLICY_URL",
  PRIVACY_POLICY_URL,
);

function parseHttpsUrl(variableName: string, value?: string): URL | undefined {
  if (!value) return undefined;
  if (!value.startsWith("https://"))
    throw new Error(`${variableName} must be an https URL, received ${value}`);
  return new URL(value);
}

function getGooglePlugins(): Plugins {
  if (!GOOGLE_WEB_CLIENT_ID && !GOOGLE_IOS_CLIENT_ID) return [];
  if (!GOOGLE_WEB_CLIENT_ID || !GOOGLE_IOS_CLIENT_ID) {
    throw new Error(
      "GOOGLE_WEB_CLIENT_ID and GOOGLE_IOS_CLIENT_ID must be set together",
    );
  }
  const iosUrlScheme = GOOGLE_IOS_CLIENT_ID.split(".").reverse().join(".");
  return [["react-native-nitro-google-signin", { iosUrlScheme }]];
}

function getFacebookPlugins(): Plugins {
  if (!FACEBOOK_APP_ID && !FACEBOOK_CLIENT_TOKEN) return [];
  if (!FACEBOOK_APP_ID || !FACEBOOK_CLIENT_TOKEN) {
    throw new Error(
      "FACEBOOK_APP_ID and FACEBOOK_CLIENT_TOKEN must be set together",
    );
  }
  // The plugin's defaults turn off event logging and advertising ids.
  return [
    [
      "react-native-fbsdk-next",
      {
        appID: FACEBOOK_APP_ID,
        clientToken: FACEBOOK_CLIENT_TOKEN,
        displayName: "Sidestage",
      },
    ],
  ];
}

/** The reasons that the linked libraries' own manifests give; Apple misses those of static pods. */
const API_REASONS_BY_CATEGORY = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["0A2A.1", "3B52.1", "C617.1"],
  DiskSpace: ["85F4.1", "E174.1"],
  SystemBootTime: ["35F9.1"],
};

/** Location is the centre of an alert area. Other data is birth dates and schools. */
const COLLECTED_DATA_TYPES = [
  "Name",
  "EmailAddress",
  "PhysicalAddress",
  "UserID",
  "CoarseLocation",
  "PurchaseHistory",
  "AudioData",
  "PhotosorVideos",
  "OtherUserContent",
  "OtherDataTypes",
];

const config: ExpoConfig = {
  name: isDevelopment ? "Sidestage Dev" : "Sidestage",
  slug: "sidestage",
  scheme: "sidestage",
  version: "1.0.0",
  description:
    "Find a competition, enter, follow the day and read the results.",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: (IOS_BUNDLE_ID || DEFAULT_APPLICATION_ID) + idSuffix,
    buildNumber: BUILD_NUMBER || "1",
    appleTeamId: APPLE_TEAM_ID,
    supportsTablet: false,
    usesAppleSignIn: true,
    associatedDomains: serverUrl && [
      `applinks:${serverUrl.host}`,
      `webcredentials:${serverUrl.host}`,
    ],
    config: { usesNonExemptEncryption: false },
    // An on-stage reminder has to pass a Focus mode.
    entitlements: {
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS_BY_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [
          "NSPrivacyCollectedDataTypePurposeAppFunctionality",
        ],
      })),
    },
  },
  android: {
    package: (ANDROID_PACKAGE || DEFAULT_APPLICATION_ID) + idSuffix,
    versionCode: Number(BUILD_NUMBER || 1),
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    // The cache holds children's details, and the server can restore all of it.
    allowBackup: false,
    // Sheets and sign-in steps handle Back through BackHandler.
    predictiveBackGestureEnabled: false,
    // Without it, Android can deliver a reminder an hour late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // Libraries add these for features that the app does not use.
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.WRITE_SETTINGS",
      "com.google.android.gms.permission.AD_ID",
    ],
    intentFilters: serverUrl && [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [
          { scheme: "https", host: serverUrl.hostname, pathPrefix: "/c/" },
        ],
      },
    ],
  },
  plugins: [
    "expo-router",
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/logo.png",
        imageWidth: 120,
        backgroundColor: "#f4f6f8",
        dark: { image: "./assets/images/logo.png", backgroundColor: "#0d131d" },
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: BRAND_COLOR },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Sidestage uses your location to show how far away competitions are, and to alert you to new ones nearby.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-audio",
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    "expo-apple-authentication",
    "expo-background-task",
    "expo-web-browser",
    ...getGooglePlugins(),
    ...getFacebookPlugins(),
  ],
  experiments: { typedRoutes: true },
  extra: {
    serverUrl: serverUrl?.origin,
    privacyPolicyUrl: privacyPolicyUrl?.href,
    hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
    hasFacebookApp: Boolean(FACEBOOK_APP_ID),
    googleClientIds: GOOGLE_WEB_CLIENT_ID
      ? { webClientId: GOOGLE_WEB_CLIENT_ID, iosClientId: GOOGLE_IOS_CLIENT_ID }
      : undefined,
  },
};

export default config;
