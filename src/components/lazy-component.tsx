import { type ComponentType, useEffect, useState } from "react";

type LoadState<Props> = { Component?: ComponentType<Props>; error?: unknown };

/**
 * Keeps a heavy component's code out of start-up. It renders nothing until it has loaded.
 * `React.lazy` would be slower, because Suspense keeps a fallback on screen for at least 300 ms.
 */
export function createLazyComponent<Props extends object>(
  loadModule: () => Promise<{ default: ComponentType<Props> }>,
) {
  let loadedState: LoadState<Props> = {};

  async function loadComponent() {
    loadedState = { Component: (await loadModule()).default };
    return loadedState;
  }

  return function LazyComponent(props: Props) {
    const [{ Component, error }, setState] = useState(loadedState);
    useEffect(() => {
      if (!Component) loadComponent().then(setState, (reason) => setState({ error: reason }));
    }, [Component]);

    if (error) throw error;
    return Component ? <Component {...props} /> : null;
  };
}
