import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import AccountCache from './src/components/providers/AccountCache';
import CrashGuard from './src/components/providers/CrashGuard';
import FeedbackProvider from './src/components/providers/FeedbackProvider';
import ThemeProvider from './src/components/providers/ThemeProvider';
import { useStartUp } from './src/hooks/useStartUp';
import Navigation from './src/navigation/Navigation';
import { store } from './src/store';

SplashScreen.preventAutoHideAsync();

const App = () => {
    const isReady = useStartUp();
    useEffect(() => {
        if (isReady) SplashScreen.hideAsync();
    }, [isReady]);
    if (!isReady) return null;

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <StoreProvider store={store}>
                    <ThemeProvider>
                        <FeedbackProvider>
                            <AccountCache>
                                <StatusBar style="light" />
                                <CrashGuard>
                                    <Navigation />
                                </CrashGuard>
                            </AccountCache>
                        </FeedbackProvider>
                    </ThemeProvider>
                </StoreProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default App;
