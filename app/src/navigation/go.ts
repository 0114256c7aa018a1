import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { closeAllSheets } from '../components/sheets';
import type { AppRoutes, TabRoutes } from './types';

export const navigator = createNavigationContainerRef<AppRoutes>();

/** Opens a screen from anywhere, a sheet included. */
export function go<Name extends keyof AppRoutes>(name: Name, params?: AppRoutes[Name]): void {
  closeAllSheets();
  navigator.dispatch(StackActions.push(name, params));
}

export function goToTab<Name extends keyof TabRoutes>(screen: Name, params?: TabRoutes[Name]): void {
  navigator.dispatch(StackActions.popTo('Tabs', { screen, params }));
}

/** Makes the screens start from the Dashboard when they are next drawn. A browser would go by its address. */
export function startAfresh(): void {
  closeAllSheets();
  if (Platform.OS === 'web') history.replaceState(null, '', '/');
}

export function goBack(): void {
  navigator.goBack();
}
