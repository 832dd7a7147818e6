const TAB_BY_RESOURCE: Record<string, string> = {
  competitions: "(browse)",
  entries: "(my-comps)",
  messages: "(inbox)",
};

/**
 * Names the tab for a `sidestage://` link to a screen that every tab can show. Without one, the
 * router opens a launching link in Account, which is first in alphabetical order.
 */
export function addTabToLink({ path: url }: { path: string }): string {
  const [, resource = "", remainder] =
    /^sidestage:\/{2,3}(competitions|entries|messages)(\/.+)$/.exec(url) ?? [];
  const tab = TAB_BY_RESOURCE[resource];
  return tab ? `/${tab}/${resource}${remainder}` : url;
}
