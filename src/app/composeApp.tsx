import type {NavigationContainerRef} from '@react-navigation/native';
import {createRef, type ComponentType, type RefObject} from 'react';
import {QuizWallScreen} from '../screens/QuizWall';
import {THEMES} from '../shared/ui';
import {type AppDependencies, createRuntime} from './createRuntime';
import {MainView} from './MainView';
import {RenderErrorBoundary} from './providers/RenderErrorBoundary';
import {RootProviders} from './providers/RootProviders';

export interface ComposedApp {
  MainRoot: ComponentType;
  WallRoot: ComponentType;
  navigationRef: RefObject<NavigationContainerRef<RouteParams> | null>;
}

/** Starts the guard, and returns the two React roots that share its store. */
export function composeApp(dependencies: AppDependencies): ComposedApp {
  const runtime = createRuntime(dependencies);
  const navigationRef = createRef<NavigationContainerRef<RouteParams>>();
  runtime.start();
  return {
    navigationRef,
    MainRoot: () => <MainView runtime={runtime} navigationRef={navigationRef} />,
    WallRoot: () => (
      <RootProviders runtime={runtime} theme={THEMES.wall}>
        <RenderErrorBoundary runtime={runtime}>
          <QuizWallScreen />
        </RenderErrorBoundary>
      </RootProviders>
    ),
  };
}
