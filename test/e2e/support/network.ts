import { getAddress } from '../../../dev/environment';

const SERVER_ADDRESSES = ['auth', 'firestore', 'functions', 'devServer'].map(getAddress);

const PORTAL_PAGE = {
  contentType: 'text/html',
  headers: { 'Access-Control-Allow-Origin': '*' },
  body: '<html>Accept the terms to continue</html>',
};

export const SERVER_FAULTS = ['refused', 'hanging', 'captive portal'];

/**
 * Cuts the app off from its servers while the browser still reports a connection. Resolves to a
 * function that restores them. A stream that is already open stays open until the page reloads.
 */
export async function blockServer(page, fault, addresses = SERVER_ADDRESSES) {
  const heldRoutes = [];
  const handleRoute = {
    refused: (route) => route.abort('connectionrefused'),
    hanging: (route) => void heldRoutes.push(route),
    'captive portal': (route) => route.fulfill(PORTAL_PAGE),
  }[fault];
  const isServerUrl = ({ host }) => addresses.includes(host);
  await page.route(isServerUrl, handleRoute);
  return async () => {
    await Promise.all(heldRoutes.map((route) => route.abort('connectionreset')));
    await page.unroute(isServerUrl, handleRoute);
  };
}

/** Lets the next call of a callable reach the server, and drops its response. */
export function loseNextResponse(page, callableName) {
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  };
  return page.route(`**/${callableName}`, dropResponse, { times: 1 });
}
