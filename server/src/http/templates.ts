import path from "node:path";
import { Eta } from "eta";

/** `<%= %>` escapes its value. `<%~ %>` does not, and is only for layouts and partials. */
const eta = new Eta({
  views: path.join(import.meta.dirname, "../../templates"),
  cache: true,
});

export const PUBLIC_DIRECTORY = path.join(import.meta.dirname, "../../public");

export const HTML_CONTENT = { contentTypes: ["text/html"] };

/** `name` is a path under `templates/`, without the `.eta` extension. */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, data);
}
