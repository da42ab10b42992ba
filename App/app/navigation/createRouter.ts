import {
  createNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
  type Route,
  StackActions,
} from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import type { Destination, RouteName, Router, Routes } from '@app/routes';

export type StackRouter = Router & {
  containerRef: NavigationContainerRefWithCurrent<Routes>;
  onReady(): void;
};

/** These hold no unsaved work, so the next scan's screen takes their place. */
const PASSING_SCREENS: string[] = [
  'ScanSheet',
  'Paywall',
  'MemoDetail',
  'Share',
  'TagNotice',
  'TextReader',
  'SharedPlayer',
  'PlacePlayer',
] satisfies RouteName[];

export default function createRouter(): StackRouter {
  const containerRef = createNavigationContainerRef<Routes>();
  const waitingMoves: (() => void)[] = [];

  function whenReady(move: () => void): void {
    if (containerRef.isReady()) move();
    else waitingMoves.push(move);
  }

  function stack(): Route<string>[] {
    return containerRef.getRootState()?.routes ?? [];
  }

  /** The passing screens at the top of the stack, lowest first. */
  function passingScreens(): Route<string>[] {
    const lasting = stack().map(route => !PASSING_SCREENS.includes(route.name));
    return stack().slice(lasting.lastIndexOf(true) + 1);
  }

  function topmost(name: RouteName): Route<string> | undefined {
    return stack()
      .filter(route => route.name === name)
      .at(-1);
  }

  function pushUnlessOnTop(...[name, params]: Destination): boolean {
    const top = stack().at(-1);
    if (top?.name === name && shallowEqual(top.params, params)) return false;
    containerRef.dispatch(StackActions.push(name, params));
    return true;
  }

  function remove(route: Route<string>): void {
    containerRef.dispatch({
      ...StackActions.pop(),
      source: route.key,
      target: containerRef.getRootState()?.key,
    });
  }

  return {
    containerRef,
    onReady: () => waitingMoves.splice(0).forEach(move => move()),
    open: (...destination) => whenReady(() => pushUnlessOnTop(...destination)),
    showScanResult: (...destination) =>
      whenReady(() => {
        const earlier = passingScreens();
        if (pushUnlessOnTop(...destination)) earlier.forEach(remove);
      }),
    close: name =>
      whenReady(() => {
        const route = topmost(name);
        if (route) remove(route);
      }),
    isOnTop: name => containerRef.isReady() && stack().at(-1)?.name === name,
    whenClosed: name =>
      new Promise(resolve =>
        whenReady(() => {
          const key = topmost(name)?.key;
          const unsubscribe = containerRef.addListener('state', () => {
            if (stack().some(route => route.key === key)) return;
            unsubscribe();
            resolve();
          });
        }),
      ),
  };
}
