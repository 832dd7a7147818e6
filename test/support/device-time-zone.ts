import { runInThisContext } from "node:vm";

/** Jest gives tests a copy of `process.env`, and only the real one changes the time zone. */
const environment: NodeJS.ProcessEnv = runInThisContext("process.env");

/** Returns a function that puts the device in a time zone until the test ends. */
export function setUpDeviceTimeZone() {
  const originalTimeZone = environment.TZ;
  afterEach(() => {
    if (originalTimeZone === undefined) delete environment.TZ;
    else environment.TZ = originalTimeZone;
  });
  return function setDeviceTimeZone(timeZone: string) {
    environment.TZ = timeZone;
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  };
}
