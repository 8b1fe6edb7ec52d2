import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language, PackageSize, Vehicle } from '@/api/generated';
import type { Printer } from '@/services/printer/printerService';

export type LabelWidthMm = 58 | 80;

type DeviceSettings = {
  /** null follows the phone's language. */
  language: Language | null;
  theme: 'system' | 'light' | 'dark';
  isSoundOn: boolean;
  installationToken: string | null;
  printer: Printer | null;
  labelWidthMm: LabelWidthMm;
  isAutoPrintOn: boolean;
  lastSize: PackageSize;
  lastVehicle: Vehicle;
};

const DEFAULT_SETTINGS: DeviceSettings = {
  language: null,
  theme: 'system',
  isSoundOn: true,
  installationToken: null,
  printer: null,
  labelWidthMm: 58,
  isAutoPrintOn: false,
  lastSize: 'small',
  lastVehicle: 'any',
};

export const useDeviceSettings = create<DeviceSettings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'device-settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function resolveLanguage(): Language {
  const phoneLanguage = getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === 'ar' || code === 'en');
  return useDeviceSettings.getState().language ?? phoneLanguage ?? 'en';
}
