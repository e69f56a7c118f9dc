// A plain file host has no page at /question/7, and may keep the app in any folder. There the
// address bar shows FOLDER/?/question/7, which every host answers, and the router sees the route alone.

/** The page that the app's own server sends has a `<base>`; the one for file hosts has none. */
export const isOnFileHost = !document.querySelector('base');

function keepRouteInQuery(): void {
  const { history, location } = window;
  const folder = new URL('.', location.href).href;
  document.head.prepend(Object.assign(document.createElement('base'), { href: folder }));
  const [push, replace] = [history.pushState.bind(history), history.replaceState.bind(history)];
  let isRouteBare = false;

  function addressOf(route: string | URL): string {
    const { pathname, search, hash } = new URL(route, location.origin);
    return folder + (pathname + search === '/' ? '' : `?${pathname}${search}`) + hash;
  }

  function showBareRoute(): void {
    const route = location.search.startsWith('?/') ? location.search.slice(1) : '/';
    replace(history.state, '', location.origin + route + location.hash);
    isRouteBare = true;
  }

  function showAddress(): void {
    if (isRouteBare) replace(history.state, '', addressOf(location.href));
    isRouteBare = false;
  }

  const translated =
    (write: History['pushState']): History['pushState'] =>
    (state, unused, route) => {
      showAddress();
      write(state, unused, route && addressOf(route));
    };
  history.pushState = translated(push);
  history.replaceState = translated(replace);

  // The router reads `location` as it loads, just after this module, and on Back and Forward.
  showBareRoute();
  queueMicrotask(showAddress);
  window.addEventListener('popstate', () => {
    showBareRoute();
    setTimeout(showAddress);
  });
}

if (isOnFileHost) keepRouteInQuery();
