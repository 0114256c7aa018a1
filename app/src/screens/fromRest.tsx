import type { ComponentType, ReactElement } from 'react';
import { rest } from './rest';

/** A screen or sheet of `rest.ts`. A phone holds all its code, and Metro runs a module when it is first used. */
export function fromRest<Name extends keyof typeof rest>(name: Name): (typeof rest)[Name] {
  return function FromRest(props: object): ReactElement {
    const Screen = rest[name] as ComponentType;
    return <Screen {...props} />;
  } as (typeof rest)[Name];
}

/** Makes them ready before they are asked for. */
export function loadRest(): void {
  Object.keys(rest);
}
