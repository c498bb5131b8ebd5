import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import DoubleTapShield from './src/components/common/DoubleTapShield.js';
import RegisterGate from './src/components/startup/RegisterGate.js';
import AppNavigator from './src/navigation/AppNavigator.js';
import { createQueryClient } from './src/store/createQueryClient.js';
import { ColorSchemeContext } from './src/theme/useTheme.js';

export default function App() {
  const [queryClient] = useState(createQueryClient);
  return (
    <ColorSchemeContext value={useColorScheme()}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <RegisterGate>
            <AppNavigator />
          </RegisterGate>
          <DoubleTapShield />
        </QueryClientProvider>
      </SafeAreaProvider>
    </ColorSchemeContext>
  );
}
