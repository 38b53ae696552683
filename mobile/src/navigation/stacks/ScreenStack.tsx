import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from '../../components/common';
import type { Routes } from '../routes';
import type { Screens } from './types';

const Stack = createNativeStackNavigator();

const guarded = ({ children }: { children: ReactElement }): ReactElement => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

// Going from one item's screen to another's pushes it, where `navigate` would otherwise swap it in place.
const itemId = ({ params }: { params?: object }): string | undefined =>
  params && 'id' in params ? String(params.id) : undefined;

interface Props {
  first: keyof Routes;
  screens: Partial<Screens<Routes>>;
}

export function ScreenStack({ first, screens }: Props): ReactElement {
  return (
    <Stack.Navigator initialRouteName={first} screenOptions={{ headerShown: false }} screenLayout={guarded}>
      {Object.entries(screens).map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} getId={itemId} />
      ))}
    </Stack.Navigator>
  );
}
