import type { RequestHandler } from "express";
import helmet from "helmet";
import type { Clock } from "../clock.ts";

/** For what a browser can render: pages, files and static assets. JSON needs only `nosniff`. */
export const setBrowserHeaders = helmet({
  // Mail clients and link previews load the logo and posters from other origins.
  crossOriginResourcePolicy: { policy: "cross-origin" },
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", "data:", "https:"],
      upgradeInsecureRequests: null,
    },
  },
});

export function createCommonHeadersHandler(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.setHeader("X-Content-Type-Options", "nosniff");
    // The app corrects its countdowns by this header, so it comes from the clock that sets deadlines.
    response.setHeader("Date", clock.now().toUTCString());
    next();
  };
}
