import {createContext, useContext} from 'react';
import type {NativeViews} from '../platform/nativeViews';
import type {Backing} from '../store/store';

export interface App extends Backing {
  views: NativeViews;
}

export const AppContext = createContext<App | undefined>(undefined);

export const useApp = () => {
  const app = useContext(AppContext);
  if (!app) {
    throw new Error('A screen was drawn outside the app.');
  }
  return app;
};
