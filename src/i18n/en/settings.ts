export const settings = {
  settings: {
    language: 'Language',
    theme: 'Theme',
    device: 'As on the device',
    light: 'Light',
    dark: 'Dark',
  },
} as const;
