import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';

/** A component whose code loads when it is first drawn. If that fails, as it does offline, the screen does without it. */
export default function deferred<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const Loaded = lazy(() => load().catch(() => ({ default: (() => null) as ComponentType<Props> })));
  return function Deferred(props: Props): ReactElement {
    return (
      <Suspense>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
