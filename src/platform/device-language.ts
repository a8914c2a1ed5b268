import { useLocales } from 'expo-localization';

/** The device's preferred languages, most wanted first, kept current. */
export const useDeviceLanguages = () => useLocales().map(({ languageCode }) => languageCode);
