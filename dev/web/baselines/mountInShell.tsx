import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import '../page.css';

const Stack = createNativeStackNavigator();
const store = configureStore({ reducer: () => ({}) });

/** One screen inside Paper, navigation and Redux, and nothing of ours. */
export function mountInShell(Screen: ComponentType) {
  const Shell = () => (
    <Provider store={store}>
      <PaperProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Baseline" component={Screen} />
          </Stack.Navigator>
        </NavigationContainer>
      </PaperProvider>
    </Provider>
  );
  AppRegistry.registerComponent('Shell', () => Shell);
  AppRegistry.runApplication('Shell', {
    rootTag: document.getElementById('root'),
  });
}
