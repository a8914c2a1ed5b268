import type * as Native from './pick-file';

export const pickTextFile: typeof Native.pickTextFile = async (mostBytes) => {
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
  return file.size > mostBytes ? 'tooLarge' : { name: file.name, text: await file.text() };
};
