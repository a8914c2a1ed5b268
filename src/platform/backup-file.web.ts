import type * as Native from './backup-file';

export const saveBackupFile: typeof Native.saveBackupFile = (name, text) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  return Promise.resolve(true);
};

export const pickBackupFile: typeof Native.pickBackupFile = async (mostBytes) => {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return null;
  return file.size > mostBytes ? 'tooLarge' : { text: await file.text() };
};
