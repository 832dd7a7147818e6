export { default } from "@/components/shell/TabStack";

/** The screen that Back leads to when a link opens a shared screen in each tab. */
export const unstable_settings = {
  browse: { anchor: "index" },
  "my-comps": { anchor: "my-comps" },
  schedule: { anchor: "schedule" },
  inbox: { anchor: "inbox" },
  account: { anchor: "account" },
};
