import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { NewerSchemaError } from '../../database/migrate';
import { openRepository } from '../../database/repository';
import { StoreContext } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { AppServices } from '../../services/types';
import { type AppStore, createAppStore } from '../../store/createAppStore';
import { loadFonts } from '../../theme/loadFonts';
import { FailureScreen } from './FailureScreen';

type StartupState =
  { status: 'loading' | 'openFailed' | 'newerSchema' } | { status: 'ready'; store: AppStore };

async function loadStore(services: AppServices): Promise<AppStore> {
  return createAppStore(await openRepository(await services.openDatabase()), services);
}

async function startApp(services: AppServices): Promise<StartupState> {
  try {
    const [store] = await Promise.all([loadStore(services), loadFonts()]);
    return { status: 'ready', store };
  } catch (error) {
    console.warn('Start-up failed:', error);
    return { status: error instanceof NewerSchemaError ? 'newerSchema' : 'openFailed' };
  }
}

/** Provides the store to its children once the database and the fonts have loaded. */
export function StoreLoader({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (isLoading) void startApp(services).then(setStartup);
    else SplashScreen.hide();
  }, [isLoading, services]);

  switch (startup.status) {
    case 'ready':
      return <StoreContext value={startup.store}>{children}</StoreContext>;
    case 'loading':
      return (
        <View className="flex-1 items-center justify-center bg-header">
          <AppLogo />
        </View>
      );
    default:
      return <FailureScreen reason={startup.status} onRetry={() => setStartup({ status: 'loading' })} />;
  }
}
