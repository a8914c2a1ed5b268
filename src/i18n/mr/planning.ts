import type { Catalogue } from '../catalogue';

export const planning: Pick<Catalogue, 'range' | 'swap' | 'catchUp'> = {
  range: {
    title: 'अनेक दिवसांची नोंद',
    pick: 'पहिला आणि शेवटचा दिवस दाबा.',
    away: 'सुट्टी: आधी पगारी रजा, मग खाडा',
    now: 'पगारातला फरक',
    later: 'नक्की झाल्यावर फरक',
    replaces: 'बदलणाऱ्या नोंदी: {{total}}',
    saved: 'बदललेल्या खेपा: {{total}}',
    split: 'खेपा: {{paid}} पगारी रजा, {{unpaid}} खाडा',
    examples: 'गावी जाणे किंवा पुढची सुट्टी',
  },
  swap: {
    worksOn: 'या सुट्टीच्या दिवशी काम',
    restsOn: 'बदल्यात या दिवशी सुट्टी',
    saved: 'सुट्टीचा दिवस बदलला, पगार कापला नाही',
    hint: 'या दोन दिवसांमुळे पगार बदलत नाही.',
  },
  catchUp: {
    hint: 'वेगळा असलेला दिवस दाबा.',
    rest: 'बाकी सगळे दिवस आले',
    empty: 'मागच्या सगळ्या नोंदी झाल्या आहेत',
  },
};
