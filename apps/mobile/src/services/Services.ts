import type { ApiClient } from '@alight/core';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { AuthService } from './AuthService';
import type { CheckoutService } from './CheckoutService';
import type { ConnectivityService } from './ConnectivityService';
import type { DateTimePickerService } from './DateTimePickerService';
import type { FileExportService } from './FileExportService';
import type { LocationService } from './LocationService';
import type { PushService } from './PushService';

/** The dependencies that an entry point injects. */
export interface Services {
  api: ApiClient;
  auth: AuthService;
  checkout: CheckoutService;
  connectivity: ConnectivityService;
  dateTimePicker: DateTimePickerService;
  fileExport: FileExportService;
  location: LocationService;
  push: PushService;
  queryClient: QueryClient;
  supportEmail: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
