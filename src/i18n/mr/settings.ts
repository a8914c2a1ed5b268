import type { Catalogue } from '../catalogue';

export const settings: Pick<Catalogue, 'settings'> = {
  settings: {
    language: 'भाषा',
    theme: 'रंग',
    device: 'फोनप्रमाणे',
    light: 'फिकट',
    dark: 'गडद',
    privacy: 'अकाउंट, जाहिराती, ट्रॅकिंग काही नाही. तुमच्या नोंदी याच फोनमध्ये राहतात.',
    version: '{{app}}, व्हर्जन {{version}}',
  },
};
