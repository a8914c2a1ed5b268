export const settings = {
  settings: {
    language: 'Language',
    theme: 'Theme',
    device: 'As on the device',
    light: 'Light',
    dark: 'Dark',
    privacy: 'No account, ads or tracking. Your records stay on this device.',
    version: '{{app}}, version {{version}}',
  },
} as const;
