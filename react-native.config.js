const UNLINKED = { platforms: { ios: null, android: null } };

// Each SDK needs the native settings that its config plugin writes, and app.config.ts
// applies that plugin only when the provider is configured.
module.exports = {
  dependencies: {
    ...(!process.env.GOOGLE_WEB_CLIENT_ID && {
      "react-native-nitro-google-signin": UNLINKED,
    }),
    ...(!process.env.FACEBOOK_APP_ID && {
      "react-native-fbsdk-next": UNLINKED,
    }),
  },
};
