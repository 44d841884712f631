import { type ComponentType, lazy, Suspense } from "react";

/** Keeps a heavy component's code out of start-up. It renders nothing until it has loaded. */
export function createLazyComponent<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  const Component = lazy(load);
  return function LazyComponent(props: Props) {
    return (
      <Suspense>
        <Component {...props} />
      </Suspense>
    );
  };
}
