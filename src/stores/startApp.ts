import { apiClient, configureApiClient } from '../services/api/apiClient';
import { type AppServices, setAppServices } from '../services/appServices';
import { startConnectivityMonitoring } from '../services/connectivity';
import { showErrorToast } from '../services/toast';
import { clearSession, getSession, refreshSessionUser, restoreSession } from './sessionStore';

function handleSessionInvalid(): void {
  if (!getSession()) return;
  showErrorToast('You were signed out. Sign in again to continue.');
  void clearSession();
}

export async function startApp(services: AppServices): Promise<void> {
  setAppServices(services);
  configureApiClient({
    apiUrl: services.apiUrl,
    getToken: () => getSession()?.token,
    onSessionInvalid: handleSessionInvalid,
    onAccountSuspended: () => void refreshSessionUser(),
  });
  startConnectivityMonitoring(apiClient.getUri({ url: '/health' }));
  await restoreSession();
}
