import type { Catalogue } from '../catalogue';

export const planning: Pick<Catalogue, 'range' | 'swap' | 'catchUp'> = {
  range: {
    title: 'कई दिन की हाज़िरी',
    pick: 'पहला और आख़िरी दिन दबाएँ।',
    away: 'छुट्टी: पहले तनख़्वाह वाली, फिर कटौती',
    now: 'तनख़्वाह में फ़र्क़',
    later: 'पक्का होने पर फ़र्क़',
    replaces: 'बदलने वाली हाज़िरी: {{total}}',
    saved: 'बदली गई शिफ़्टें: {{total}}',
    split: 'शिफ़्टें: {{paid}} तनख़्वाह वाली छुट्टी, {{unpaid}} ग़ैरहाज़िर',
    examples: 'गाँव जाना हो, या आगे की छुट्टी',
  },
  swap: {
    worksOn: 'इस छुट्टी के दिन काम',
    restsOn: 'बदले में इस दिन छुट्टी',
    saved: 'छुट्टी का दिन बदला, पैसा नहीं कटेगा',
    hint: 'इन दोनों दिनों से तनख़्वाह नहीं बदलेगी।',
  },
  catchUp: {
    hint: 'जो दिन अलग था उसे दबाएँ।',
    rest: 'बाकी सब दिन आए',
    empty: 'पिछली सारी हाज़िरी लगी है',
  },
};
