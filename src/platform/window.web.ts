import type * as Native from './window';

export const dressWindow: typeof Native.dressWindow = ({ scheme, background, language }) => {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = scheme;
  root.style.backgroundColor = background;
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', background);
};
