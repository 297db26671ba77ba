import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PortsContext } from '../hooks/contexts';
import { createQueryClient } from '../hooks/queryCache';
import type { Ports } from '../ports';
import { AppIcon } from '../ui/AppIcon';
import { darkTheme, layout, lightTheme } from '../ui/theme';
import { Startup } from './Startup';

const PAPER_SETTINGS = { icon: AppIcon };

export function App({ ports }: { ports: Ports }) {
  const [queryClient] = useState(createQueryClient);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <PortsContext value={ports}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
            <View style={[layout.fill, { backgroundColor: theme.colors.background }]}>
              <Startup />
            </View>
          </PaperProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </PortsContext>
  );
}
