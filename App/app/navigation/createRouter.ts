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
const REPLACEABLE_SCREENS: string[] = [
  'ScanSheet',
  'Paywall',
  // While Record holds unsaved work, tags are ignored.
  'Record',
  'MemoDetail',
  'Share',
  'TagNotice',
  'TextReader',
  'SharedPlayer',
  'PlacePlayer',
  'PlaceLanguage',
  'PlaceSections',
  'VenuePlaces',
] satisfies RouteName[];

export default function createRouter(): StackRouter {
  const containerRef = createNavigationContainerRef<Routes>();
  const pendingActions: (() => void)[] = [];

  function whenReady(navigate: () => void): void {
    if (containerRef.isReady()) navigate();
    else pendingActions.push(navigate);
  }

  function stack(): Route<string>[] {
    return containerRef.getRootState()?.routes ?? [];
  }

  /** The replaceable screens at the top of the stack, lowest first. */
  function replaceableScreens(): Route<string>[] {
    const stays = stack().map(
      route => !REPLACEABLE_SCREENS.includes(route.name),
    );
    return stack().slice(stays.lastIndexOf(true) + 1);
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
    // StrictMode mounts the navigator a second time, which would undo an immediate push.
    onReady: () =>
      queueMicrotask(() =>
        pendingActions.splice(0).forEach(navigate => navigate()),
      ),
    open: (...destination) => whenReady(() => pushUnlessOnTop(...destination)),
    showScanResult: (...destination) =>
      whenReady(() => {
        const earlier = replaceableScreens();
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
