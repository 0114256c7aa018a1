import { memo, useInsertionEffect, useState, type ComponentType, type ReactElement } from 'react';

type Handler = (...args: unknown[]) => unknown;

/** Hands out one function for each `on…` prop, which calls whichever was drawn last. */
class Relay {
  private readonly handlers: Record<string, Handler> = {};

  constructor(private drawn: object) {}

  follow(props: object): void {
    this.drawn = props;
  }

  handlersFor(props: object): Record<string, Handler> {
    const given = Object.entries(props).filter(([name, value]) => /^on[A-Z]/.test(name) && value);
    return Object.fromEntries(
      given.map(([name]) => [
        name,
        (this.handlers[name] ??= (...args) => (this.drawn as Record<string, Handler>)[name]?.(...args)),
      ]),
    );
  }
}

/** As `memo`, but a new handler is no reason to redraw. Otherwise each key typed in a form would redraw all of it. */
export default function memoByLook<Props extends object>(Component: ComponentType<Props>): ComponentType<Props> {
  const Memoised = memo(Component) as unknown as ComponentType<Props>;
  return function MemoByLook(props: Props): ReactElement {
    const [relay] = useState(() => new Relay(props));
    useInsertionEffect(() => relay.follow(props));
    return <Memoised {...props} {...relay.handlersFor(props)} />;
  };
}
