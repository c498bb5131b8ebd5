/**
 * Sends a browser context's fetches for a stand-in's hosts to the stand-in, over real HTTP, so that
 * streaming, cancelling and going offline behave as they would. Call it before the page loads.
 */
export async function routeToStandIn(context, { hosts, origin }) {
  await context.addInitScript(
    ([routedHosts, standInOrigin]) => {
      const nextFetch = window.fetch;
      window.fetch = (input, init) => {
        const { host, pathname, search } = new URL(input.url ?? input, location.href);
        const isRouted = routedHosts.includes(host);
        return nextFetch(isRouted ? `${standInOrigin}/${host}${pathname}${search}` : input, init);
      };
    },
    [hosts, origin],
  );
}
